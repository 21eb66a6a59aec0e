import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenForResult } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import FieldError from '../forms/FieldError';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ItemRow from '../items/ItemRow';
import { ItemRowSkeleton } from '../states/Skeletons';
import Text from '../Text';
import Touchable from '../Touchable';

const COVER_WIDTH = 76;

export default function ItemField({ control, isOptional, isLocked }) {
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({ control, name: 'itemId' });
  const item = useItem(field.value);
  const openForResult = useOpenForResult();

  async function chooseItem() {
    const itemId = await openForResult('ItemPicker');
    if (itemId) field.onChange(itemId);
  }

  if (field.value && !item) return <ItemRowSkeleton coverWidth={COVER_WIDTH} />;
  if (isLocked) return item ? <ItemRow item={item} coverWidth={COVER_WIDTH} /> : null;
  if (item) {
    return (
      <ItemRow
        item={item}
        coverWidth={COVER_WIDTH}
        label={`Change item: ${item.title}`}
        onPress={chooseItem}
        trailing={
          <IconButton
            icon="close-circle"
            label="Remove item"
            onPress={() => field.onChange(null)}
          />
        }
      />
    );
  }

  const title = isOptional ? 'Add an item (optional)' : 'Choose an item';
  return (
    <View style={styles.field}>
      <Touchable
        label={title}
        style={[styles.slot, fieldState.invalid && styles.invalidSlot]}
        onPress={chooseItem}
      >
        <View style={styles.cover}>
          <Icon name="add" size={24} color="link" />
        </View>
        <View style={styles.text}>
          <Text variant="name" color="link">
            {title}
          </Text>
          <Text variant="metadata" color="textSecondary">
            A work, an event, a place or an artist
          </Text>
        </View>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    slot: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.inputBorder,
    },
    invalidSlot: { borderColor: palette.error },
    cover: {
      width: 44,
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.cover,
      backgroundColor: palette.tint,
    },
    text: { flex: 1, gap: 2 },
  });
