import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';

/** An amber strip for a condition that limits what the member can do. */
export default function Notice({ icon, message, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="alert" style={[styles.notice, style]}>
      <Icon name={icon} size={18} color="onBanner" />
      <Text variant="chip" color="onBanner" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: 10,
      borderRadius: RADIUS.input,
      backgroundColor: palette.banner,
    },
    message: { flex: 1 },
  });
