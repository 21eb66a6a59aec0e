import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import Chip from '../Chip';
import SectionHeader from '../SectionHeader';

export default function RecentSearches({ searches, onSelect, onClear }) {
  if (searches.length === 0) return null;
  return (
    <View>
      <SectionHeader title="Recent searches" action={{ title: 'Clear', onPress: onClear }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {searches.map((search) => (
          <Chip
            key={search}
            title={search}
            label={`Search for ${search}`}
            icon="time-outline"
            variant="tinted"
            style={styles.chip}
            onPress={() => onSelect(search)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER, marginTop: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  chip: { maxWidth: 220 },
});
