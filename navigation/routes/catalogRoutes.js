import ItemEditorScreen from '../../screens/items/ItemEditorScreen';
import ItemPickerScreen from '../../screens/items/ItemPickerScreen';
import ItemScreen from '../../screens/items/ItemScreen';
import RelatedItemsScreen from '../../screens/items/RelatedItemsScreen';
import { EDITOR_OPTIONS } from './routeOptions';

export const CATALOG_ROUTES = [
  { name: 'Item', component: ItemScreen },
  { name: 'RelatedItems', component: RelatedItemsScreen },
  { name: 'ItemEditor', component: ItemEditorScreen, options: EDITOR_OPTIONS },
  { name: 'ItemPicker', component: ItemPickerScreen, options: EDITOR_OPTIONS },
];
