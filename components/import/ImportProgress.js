import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Text from '../Text';
import ImportHeadline from './ImportHeadline';
import { ImportActions, ImportContent } from './ImportLayout';

const MIN_FILL_PERCENT = 3;

export default function ImportProgress({ works, processedCount, rowCount, isStopping, onStop }) {
  const styles = useStyles(createStyles);
  const fillPercent = Math.max(MIN_FILL_PERCENT, (100 * processedCount) / (rowCount || 1));
  return (
    <>
      <ImportContent>
        <ImportHeadline
          works={works}
          title="Importing…"
          message={`${processedCount.toLocaleString('en')} of ${rowCount.toLocaleString('en')}`}
        />
        <View
          accessible
          role="progressbar"
          aria-label="Import progress"
          aria-valuemin={0}
          aria-valuemax={rowCount}
          aria-valuenow={processedCount}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${fillPercent}%` }]} />
        </View>
        <Text variant="metadata" color="textSecondary" style={styles.hint}>
          Keep Foyer open. If the import stops, choose the same file again to continue.
        </Text>
      </ImportContent>
      <ImportActions>
        <Button title="Cancel import" variant="secondary" isPending={isStopping} onPress={onStop} />
      </ImportActions>
    </>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    track: { height: 10, borderRadius: RADIUS.pill, backgroundColor: palette.divider },
    fill: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: palette.link },
    hint: { textAlign: 'center' },
  });
