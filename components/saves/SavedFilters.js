import { StyleSheet, View } from 'react-native';

import { CATEGORY_FILTERS } from '../../constants/itemKinds';
import { GUTTER, SPACING } from '../../constants/layout';
import { GENERIC_SAVE_STATUS_LABELS, SAVE_STATUS_LABELS } from '../../constants/saveStatuses';
import ChipGroup from '../ChipGroup';
import UnderlineTabs from '../UnderlineTabs';

const CATEGORY_OPTIONS = [{ value: null, label: 'All' }, ...CATEGORY_FILTERS];

/** Returns the views of a category, its default first. A search covers events of any date. */
export function getViewOptions(category, isSearching) {
  const labels = SAVE_STATUS_LABELS[category] ?? GENERIC_SAVE_STATUS_LABELS;
  const all = { value: 'all', label: 'Everything' };
  const done = { value: 'done', label: labels.done };
  return category === 'event' && !isSearching
    ? [{ value: 'upcoming', label: 'Upcoming' }, all, done]
    : [all, { value: 'planned', label: labels.planned }, done];
}

export default function SavedFilters({
  category,
  view,
  viewOptions,
  onCategoryChange,
  onViewChange,
}) {
  return (
    <View style={styles.filters}>
      <ChipGroup
        label="Type"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={onCategoryChange}
      />
      <UnderlineTabs options={viewOptions} value={view} onChange={onViewChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingTop: SPACING.md },
});
