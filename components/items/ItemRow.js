import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useOpenScreen } from '../../hooks/useScreens';
import { describeItem } from '../../utils/itemLabels';
import Touchable from '../Touchable';
import ItemCaption from './ItemCaption';
import ItemThumbnail from './ItemThumbnail';

/** Cover, caption and `children` as one control that opens the item, beside `trailing` controls. */
export default function ItemRow({
  item,
  coverWidth = 52,
  label = describeItem(item),
  onPress,
  trailing,
  children,
}) {
  const openScreen = useOpenScreen();
  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        style={styles.summary}
        onPress={onPress ?? (() => openScreen('Item', { itemId: item.id }))}
      >
        <ItemThumbnail item={item} width={coverWidth} />
        <ItemCaption item={item} />
        {children}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
