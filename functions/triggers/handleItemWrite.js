import { indexItem } from '../catalog/indexItem.js';
import { propagateItemRename } from '../catalog/propagateItemRename.js';
import { registerItemKey } from '../import/itemKeys.js';
import { combineHandlers } from '../runtime/events.js';
import { countWrite } from '../safety/countWrite.js';
import { reindexSavesOfItem } from '../saves/reindexSavesOfItem.js';

export const handleItemWrite = combineHandlers(
  indexItem,
  propagateItemRename,
  countWrite,
  registerItemKey,
  reindexSavesOfItem,
);
