import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import { useOpenScreen } from '../../hooks/useScreens';
import Card from '../Card';
import SectionHeader from '../SectionHeader';
import PopularCover from './PopularCover';
import { SECTION_TYPES } from './sectionTypes';

export const POPULAR_COVER_WIDTH = 104;

function CoverCarousel({ itemIds }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.covers}
    >
      {itemIds.map((itemId) => (
        <PopularCover key={itemId} itemId={itemId} width={POPULAR_COVER_WIDTH} />
      ))}
    </ScrollView>
  );
}

export default function ExploreSection({ sectionId, entityIds }) {
  const { title, previewCount, routeName, renderRow } = SECTION_TYPES[sectionId];
  const openScreen = useOpenScreen();
  const previewIds = entityIds.slice(0, previewCount);
  const seeAll = { title: 'See all', onPress: () => openScreen(routeName, { sectionId }) };
  const Rows = sectionId === 'people' ? Card : View;
  return (
    <View>
      <SectionHeader title={title} action={entityIds.length > previewCount ? seeAll : null} />
      {sectionId === 'popular' ? (
        <CoverCarousel itemIds={previewIds} />
      ) : (
        <Rows style={styles.rows}>
          {previewIds.map((id) => (
            <Fragment key={id}>{renderRow(id)}</Fragment>
          ))}
        </Rows>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -GUTTER },
  covers: { gap: 10, paddingHorizontal: GUTTER },
  rows: { gap: SPACING.md },
});
