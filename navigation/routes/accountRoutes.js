import DeleteAccountScreen from '../../screens/account/DeleteAccountScreen';
import LegalScreen from '../../screens/account/LegalScreen';
import EditProfileScreen from '../../screens/profile/EditProfileScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const ACCOUNT_ROUTES = [
  { name: 'EditProfile', component: EditProfileScreen, options: EDITOR_OPTIONS },
  { name: 'Legal', component: LegalScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
