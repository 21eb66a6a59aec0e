import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useExplore, useRefreshExploreOnFocus } from '../../hooks/explore/useExplore';
import PagedList from '../PagedList';
import { SkeletonBlock } from '../states/Skeletons';
import ExploreInvitation from './ExploreInvitation';
import ExploreSection, { POPULAR_COVER_WIDTH } from './ExploreSection';

const SKELETON_COVER_INDEXES = [0, 1, 2, 3];

const getRowType = ({ id }) => id;
const renderSection = ({ id, entityIds }) =>
  entityIds ? (
    <ExploreSection sectionId={id} entityIds={entityIds} />
  ) : (
    <ExploreInvitation kind={id} />
  );

function SectionSkeleton() {
  return (
    <View style={styles.skeleton}>
      <SkeletonBlock width="44%" height={18} />
      <View style={styles.skeletonCovers}>
        {SKELETON_COVER_INDEXES.map((index) => (
          <SkeletonBlock
            key={index}
            width={POPULAR_COVER_WIDTH}
            height={POPULAR_COVER_WIDTH * 1.5}
            radius={RADIUS.cover}
          />
        ))}
      </View>
    </View>
  );
}

/** What Explore shows before anything is typed. It scrolls itself, with `header` on top. */
export default function ExploreSections({ header }) {
  const query = useExplore();
  useRefreshExploreOnFocus();
  return (
    <PagedList
      query={query}
      header={header}
      isStateCompact={false}
      renderRow={renderSection}
      getItemType={getRowType}
      RowSkeleton={SectionSkeleton}
      rowGap={SPACING.md}
      endMessage={null}
      empty={{ icon: 'sparkles-outline', title: 'Nothing to explore right now' }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  skeleton: { gap: SPACING.md, paddingTop: SPACING.md },
  skeletonCovers: { flexDirection: 'row', gap: 10, marginRight: -GUTTER, overflow: 'hidden' },
});
