import ReportQueueScreen from '../../screens/moderation/ReportQueueScreen';
import SuspendedMembersScreen from '../../screens/moderation/SuspendedMembersScreen';
import SuspendMemberScreen from '../../screens/moderation/SuspendMemberScreen';
import BlockedMembersScreen from '../../screens/safety/BlockedMembersScreen';
import ReportScreen from '../../screens/safety/ReportScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const SETTINGS_ROUTES = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'Report', component: ReportScreen, options: EDITOR_OPTIONS },
  { name: 'ReportQueue', component: ReportQueueScreen },
  { name: 'SuspendedMembers', component: SuspendedMembersScreen },
  { name: 'SuspendMember', component: SuspendMemberScreen, options: EDITOR_OPTIONS },
];
