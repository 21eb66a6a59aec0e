import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/layout';
import { useStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

/** A small label that is not a control, such as "Suggests" or "Private". */
export default function Tag({ icon, title, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tag, style]}>
      {icon && <Icon name={icon} size={13} color="link" />}
      <Text variant="caption" color="link" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.tint,
    },
    title: { flexShrink: 1, fontWeight: '600' },
  });
