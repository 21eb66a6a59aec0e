import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useListMembership } from '../../hooks/lists/useListMembership';
import { useCanWrite } from '../../hooks/useAccount';
import { useEntity } from '../../hooks/useEntities';
import { usePalette } from '../../hooks/useTheme';
import { playLightHaptic } from '../../utils/haptics';
import { getListSummary } from '../../utils/listLabels';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import ListCovers from './ListCovers';

/** One of the member's lists, checked when it holds `itemId`. */
export default function AddToListRow({ listId, itemId }) {
  const palette = usePalette();
  const list = useEntity('lists', listId);
  const canWrite = useCanWrite();
  const { isListed, isPending, status, retry, toggle } = useListMembership(listId, itemId);
  const hasFailed = status === 'error';

  function handlePress() {
    playLightHaptic();
    if (hasFailed) retry();
    else toggle();
  }

  return (
    <Touchable
      role="checkbox"
      label={list.title}
      aria-checked={isListed}
      aria-busy={isPending}
      isDisabled={!canWrite || status === 'loading'}
      style={styles.row}
      onPress={handlePress}
    >
      <ListCovers itemIds={list.previewItemIds} coverWidth={32} slotCount={3} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {list.title}
        </Text>
        <Text variant="metadata" color={hasFailed ? 'error' : 'textSecondary'}>
          {hasFailed ? 'This didn’t load. Tap to retry.' : getListSummary(list)}
        </Text>
      </View>
      {status === 'loading' ? (
        <ActivityIndicator aria-hidden color={palette.link} />
      ) : (
        <Icon
          name={isListed ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isListed ? 'link' : 'inputBorder'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  text: { flex: 1 },
  title: { textAlign: 'left' },
});
