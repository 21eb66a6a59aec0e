import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '../../constants/layout';
import RestrictionBanner from '../frame/RestrictionBanner';
import SectionHeader from '../SectionHeader';
import FeaturingMembersSection from './FeaturingMembersSection';
import ItemActions from './ItemActions';
import ItemFacts from './ItemFacts';
import ItemHero from './ItemHero';
import RelatedItemsSection from './RelatedItemsSection';

/** Everything on Item detail above the posts. */
export default function ItemOverview({ item }) {
  return (
    <View>
      <ItemHero item={item} />
      <View style={styles.banner}>
        <RestrictionBanner />
      </View>
      <View style={styles.sections}>
        <ItemActions itemId={item.id} />
        <ItemFacts item={item} />
        {item.type === 'artist' && (
          <>
            <RelatedItemsSection
              itemId={item.id}
              relation="works"
              title="Works"
              emptyMessage="No work names this artist yet."
            />
            <RelatedItemsSection itemId={item.id} relation="events" title="Events" />
            <FeaturingMembersSection artistId={item.id} />
          </>
        )}
        {item.type === 'place' && (
          <RelatedItemsSection
            itemId={item.id}
            relation="upcomingEvents"
            title="Upcoming events"
            emptyMessage="Nothing is planned here yet."
          />
        )}
      </View>
      <SectionHeader title="Posts about this" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -GUTTER },
  sections: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
