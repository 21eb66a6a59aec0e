import { memo } from 'react';

import { useEntity } from '../../hooks/useEntities';
import ItemRow from './ItemRow';

/** The row of a stored item that calls `onChoose(itemId)` in place of opening it. */
function ItemChoiceRow({ itemId, onChoose }) {
  const item = useEntity('items', itemId);
  return <ItemRow item={item} onPress={() => onChoose(itemId)} />;
}

export default memo(ItemChoiceRow);
