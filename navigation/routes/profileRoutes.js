import FollowListScreen from '../../screens/profile/FollowListScreen';
import ProfileScreen from '../../screens/profile/ProfileScreen';

export const PROFILE_ROUTES = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'FollowList', component: FollowListScreen },
];
