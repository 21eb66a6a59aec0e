import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenForResult } from '../../hooks/useScreens';
import { getItemKind } from '../../utils/itemLabels';
import Chip from '../Chip';
import FieldGroup from './FieldGroup';

function LinkedItemChip({ itemId, onRemove }) {
  const item = useItem(itemId);
  return (
    <Chip
      title={item?.title ?? '…'}
      label={`Remove ${item?.title ?? ''}`}
      icon={item && getItemKind(item).icon}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** Up to `maxCount` items of `type`, each picked or created on a screen above the form. */
export default function LinkedItemsField({ label, addTitle, type, itemIds, maxCount, onChange }) {
  const openForResult = useOpenForResult();

  async function addItem() {
    const itemId = await openForResult('ItemPicker', { type, title: addTitle });
    if (itemId && !itemIds.includes(itemId)) onChange([...itemIds, itemId]);
  }

  return (
    <FieldGroup label={label}>
      <View style={styles.chips}>
        {itemIds.map((itemId) => (
          <LinkedItemChip
            key={itemId}
            itemId={itemId}
            onRemove={() => onChange(itemIds.filter((id) => id !== itemId))}
          />
        ))}
        {itemIds.length < maxCount && (
          <Chip title={addTitle} icon="add" variant="tinted" onPress={addItem} />
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
