import { useProfileStatus } from '../hooks/people/useProfileStatus';
import ProfileSetupScreen from '../screens/profile/ProfileSetupScreen';
import ProfileLoadingScreen from '../screens/signIn/ProfileLoadingScreen';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { CATALOG_ROUTES } from './routes/catalogRoutes';
import { COLLECTION_ROUTES } from './routes/collectionRoutes';
import { IMPORT_ROUTES } from './routes/importRoutes';
import { MESSAGE_ROUTES } from './routes/messageRoutes';
import { POST_ROUTES } from './routes/postRoutes';
import { PROFILE_ROUTES } from './routes/profileRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import RouteStack from './RouteStack';
import TabNavigator from './TabNavigator';

const ROUTES_BY_PROFILE_STATUS = {
  ready: [
    { name: 'Tabs', component: TabNavigator },
    ...PROFILE_ROUTES,
    ...CATALOG_ROUTES,
    ...POST_ROUTES,
    ...COLLECTION_ROUTES,
    ...MESSAGE_ROUTES,
    ...SETTINGS_ROUTES,
    ...ACCOUNT_ROUTES,
    ...IMPORT_ROUTES,
  ],
  missing: [{ name: 'ProfileSetup', component: ProfileSetupScreen }],
};

export default function MemberNavigator() {
  const routes = ROUTES_BY_PROFILE_STATUS[useProfileStatus().status];
  return routes ? <RouteStack routes={routes} /> : <ProfileLoadingScreen />;
}
