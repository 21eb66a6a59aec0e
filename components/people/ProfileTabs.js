import ChipGroup from '../ChipGroup';
import UnderlineTabs from '../UnderlineTabs';

const TABS = [
  { value: 'posts', label: 'Posts' },
  { value: 'lists', label: 'Lists' },
  { value: 'suggestions', label: 'Suggestions' },
];

const SUGGESTION_FILTERS = [
  { value: 'suggestions', label: 'From you' },
  { value: 'received', label: 'For you' },
];

/** `received` is a filter of the Suggestions tab on the member's own profile. */
export default function ProfileTabs({ tab, isOwn, onChange }) {
  const underlinedTab = tab === 'received' ? 'suggestions' : tab;
  return (
    <>
      <UnderlineTabs options={TABS} value={underlinedTab} onChange={onChange} />
      {isOwn && underlinedTab === 'suggestions' && (
        <ChipGroup
          label="Suggestions"
          options={SUGGESTION_FILTERS}
          value={tab}
          onChange={onChange}
        />
      )}
    </>
  );
}
