import { memo } from 'react';

import { useEntity } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import ItemRow from './ItemRow';
import SaveButton from './SaveButton';

/** The row of a stored item, with Save beside it. `onOpen` is called as the item opens. */
function ItemListRow({ itemId, onOpen }) {
  const item = useEntity('items', itemId);
  const openScreen = useOpenScreen();

  function openItem() {
    onOpen?.();
    openScreen('Item', { itemId });
  }

  return <ItemRow item={item} trailing={<SaveButton item={item} />} onPress={openItem} />;
}

export default memo(ItemListRow);
