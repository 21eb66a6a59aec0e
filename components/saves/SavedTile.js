import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { SAVE_STATUS_LABELS } from '../../constants/saveStatuses';
import { getItemCategory } from '../../functions/shared/itemTypes';
import { useSavedItemActions } from '../../hooks/saves/useSavedItemActions';
import { useCanWrite } from '../../hooks/useAccount';
import { useEntity } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import { formatVenueTime } from '../../utils/dates';
import { playLightHaptic } from '../../utils/haptics';
import { describeItem, getItemKind, getItemOverline } from '../../utils/itemLabels';
import Icon from '../Icon';
import IconButton from '../IconButton';
import ItemCover from '../items/ItemCover';
import Text from '../Text';
import Touchable from '../Touchable';

/** A tile has no date block, so an event's caption starts with its date. */
function getCaption(item) {
  if (item.startsAt == null) return getItemOverline(item);
  return `${formatVenueTime(item.startsAt, item.timeZone, 'd MMM')} · ${getItemKind(item).label}`;
}

function SavedTile({ itemId, width }) {
  const styles = useStyles(createStyles);
  const item = useEntity('items', itemId);
  const canWrite = useCanWrite();
  const openScreen = useOpenScreen();
  const { unsave, toggleStatus } = useSavedItemActions(item);
  const statusLabels = SAVE_STATUS_LABELS[getItemCategory(item)];
  const isDone = item.saveStatus === 'done';

  function handleStatusPress() {
    playLightHaptic();
    toggleStatus();
  }

  return (
    <View style={[styles.tile, { width }]}>
      <Touchable label={describeItem(item)} onPress={() => openScreen('Item', { itemId })}>
        <ItemCover item={item} width={width} shape="poster" />
      </Touchable>
      <IconButton
        label={`Unsave ${item.title}`}
        isDisabled={!canWrite}
        style={styles.unsaveButton}
        onPress={unsave}
      >
        <View style={styles.unsaveDisc}>
          <Icon name="bookmark" size={14} color="onPrimary" />
        </View>
      </IconButton>
      <Touchable
        role="checkbox"
        label={`${statusLabels.done}: ${item.title}`}
        aria-checked={isDone}
        isDisabled={!canWrite}
        style={styles.caption}
        onPress={handleStatusPress}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {getCaption(item)}
        </Text>
        <View style={styles.status}>
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={14}
            color={isDone ? 'success' : 'link'}
          />
          <Text variant="caption" color={isDone ? 'success' : 'link'} style={styles.statusLabel}>
            {isDone ? statusLabels.done : statusLabels.planned}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

export default memo(SavedTile);

const createStyles = (palette) =>
  StyleSheet.create({
    tile: { alignSelf: 'center' },
    unsaveButton: { position: 'absolute', top: 0, right: 0 },
    unsaveDisc: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.coverControl,
    },
    // The caption is also information, so it keeps its contrast while disabled.
    caption: { minHeight: TOUCH_TARGET, gap: 2, paddingTop: 6, opacity: 1 },
    status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    statusLabel: { flexShrink: 1, fontWeight: '600' },
  });
