import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useEntity } from '../../hooks/useEntities';
import { useStyles } from '../../hooks/useTheme';
import Text from '../Text';

/** Quotes the request that the draft answers. */
export default function AnsweredRequest({ requestId }) {
  const styles = useStyles(createStyles);
  const request = useEntity('posts', requestId);
  return (
    <View style={styles.quote}>
      <Text variant="overline" color="link">
        In answer to
      </Text>
      <Text variant="rowTitle" numberOfLines={3}>
        {request?.topic || request?.note || 'A request'}
      </Text>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    quote: {
      gap: SPACING.xs,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: palette.tint,
    },
  });
