import ComposeScreen from '../../screens/posts/ComposeScreen';
import PeoplePickerScreen from '../../screens/posts/PeoplePickerScreen';
import PostScreen from '../../screens/posts/PostScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const POST_ROUTES = [
  { name: 'Post', component: PostScreen },
  { name: 'Compose', component: ComposeScreen, options: EDITOR_OPTIONS },
  { name: 'PeoplePicker', component: PeoplePickerScreen, options: EDITOR_OPTIONS },
];
