import ExploreSectionScreen from '../../screens/explore/ExploreSectionScreen';
import OpenRequestsScreen from '../../screens/explore/OpenRequestsScreen';
import PopularItemsScreen from '../../screens/explore/PopularItemsScreen';
import UpcomingEventsScreen from '../../screens/explore/UpcomingEventsScreen';
import ImportScreen from '../../screens/import/ImportScreen';

/** Where a newcomer finds things: the import, and the "See all" screens of Explore. */
export const IMPORT_ROUTES = [
  { name: 'Import', component: ImportScreen },
  { name: 'PopularItems', component: PopularItemsScreen },
  { name: 'UpcomingEvents', component: UpcomingEventsScreen },
  { name: 'OpenRequests', component: OpenRequestsScreen },
  { name: 'ExploreSection', component: ExploreSectionScreen },
];
