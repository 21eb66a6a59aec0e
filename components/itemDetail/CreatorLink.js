import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** `name` is the copy stored on the work, shown until the artist has loaded. */
export default function CreatorLink({ creatorId, name }) {
  const title = useItem(creatorId)?.title ?? name;
  const openScreen = useOpenScreen();
  if (!title) return null;
  return (
    <Touchable
      role="link"
      label={title}
      style={styles.link}
      onPress={() => openScreen('Item', { itemId: creatorId })}
    >
      <Text variant="name" color="onPrimary" numberOfLines={2} style={styles.name}>
        {title}
      </Text>
      <Icon name="chevron-forward" size={15} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  name: { flexShrink: 1, textAlign: 'left' },
});
