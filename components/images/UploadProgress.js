import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import IconButton from '../IconButton';
import Text from '../Text';

/** `progress` runs from 0 to 1. */
export default function UploadProgress({ progress, onCancel }) {
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label="Uploading"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.meter}
      >
        <Text variant="metadata" color="textSecondary">
          Uploading… {percent}%
        </Text>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton icon="close" label="Cancel upload" onPress={onCancel} />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    row: { width: 220, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    meter: { flex: 1, gap: 6 },
    track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.divider },
    fill: { minWidth: 6, height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.link },
  });
