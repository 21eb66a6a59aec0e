import { memo } from 'react';

import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeItem } from '../../utils/itemLabels';
import ItemCover from '../items/ItemCover';
import Touchable from '../Touchable';

function PopularCover({ itemId, width }) {
  const item = useItem(itemId);
  const openScreen = useOpenScreen();
  if (!item) return null;
  return (
    <Touchable label={describeItem(item)} onPress={() => openScreen('Item', { itemId })}>
      <ItemCover item={item} width={width} shape="poster" />
    </Touchable>
  );
}

export default memo(PopularCover);
