import EntryNoteScreen from '../../screens/lists/EntryNoteScreen';
import ListEditorScreen from '../../screens/lists/ListEditorScreen';
import ListScreen from '../../screens/lists/ListScreen';
import ListsScreen from '../../screens/lists/ListsScreen';
import SavedScreen from '../../screens/saves/SavedScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const COLLECTION_ROUTES = [
  { name: 'Saved', component: SavedScreen },
  { name: 'Lists', component: ListsScreen },
  { name: 'List', component: ListScreen },
  { name: 'ListEditor', component: ListEditorScreen, options: EDITOR_OPTIONS },
  { name: 'EntryNote', component: EntryNoteScreen, options: EDITOR_OPTIONS },
];
