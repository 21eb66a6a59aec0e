import ReportScreen from '../../screens/safety/ReportScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const SETTINGS_ROUTES = [
  { name: 'Report', component: ReportScreen, options: EDITOR_OPTIONS },
];
