import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../constants/layout';
import Chip from './Chip';

/**
 * A single choice among `options`, each `{ value, label, icon? }`. It scrolls sideways through the
 * gutter that surrounds it, or wraps when `isWrapped`.
 */
export default function ChipGroup({ label, options, value, onChange, isWrapped = false }) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isWrapped ? styles.wrapped : styles.inset]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          icon={option.icon}
          variant={option.value === value ? 'selected' : 'outlined'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (isWrapped) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  inset: { paddingHorizontal: GUTTER },
  wrapped: { flexWrap: 'wrap' },
});
