import { buildItemIndex } from '../catalog/buildItemIndex.js';
import { getItemCategory } from '../shared/itemTypes.js';

/** The fields of an item that `buildSaveIndex` reads. */
export const SAVE_INDEX_INPUTS = [
  'type',
  'subtype',
  'title',
  'alternateTitles',
  'creatorNames',
  'startsAt',
  'endsAt',
];

/** Returns the server fields of a save of `item`, which is in its stored form. */
export function buildSaveIndex(item) {
  return {
    category: getItemCategory(item),
    searchTerms: buildItemIndex(item, { creatorNames: item.creatorNames }).searchTerms,
    startsAt: item.startsAt,
    endsAt: item.endsAt,
  };
}
