import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useItem } from '../../hooks/useEntities';
import { useOpenScreen } from '../../hooks/useScreens';
import { useStyles } from '../../hooks/useTheme';
import Chip from '../Chip';
import FadeInImage from '../FadeInImage';
import ItemRow from '../items/ItemRow';
import Text from '../Text';

const IMAGE_SIZE = 160;

/** Shows a report's `contentSnapshot`: the content as it was when it was reported. */
export default function ReportedContent({ snapshot, targetType }) {
  const styles = useStyles(createStyles);
  const item = useItem(snapshot?.itemId);
  const openScreen = useOpenScreen();
  const { title, text, imageUrl, postId, listId } = snapshot ?? {};
  const linkProps = { variant: 'tinted', trailingIcon: 'chevron-forward', style: styles.link };
  // The row of a reported item already has its title, unless that has changed since.
  const isTitleShown = Boolean(title) && !(targetType === 'item' && title === item?.title);
  return (
    <View style={styles.panel}>
      {item && <ItemRow item={item} coverWidth={44} />}
      {Boolean(imageUrl) && (
        <View accessible role="img" aria-label="Reported image" style={styles.image}>
          <FadeInImage url={imageUrl} contentFit="contain" />
        </View>
      )}
      {isTitleShown && <Text variant="rowTitle">{title}</Text>}
      {Boolean(text) && <Text>{text}</Text>}
      {!(item || title || text || listId) && (
        <Text color="textSecondary">There is no text to show. It may have been deleted.</Text>
      )}
      {postId && (
        <Chip title="Open post" onPress={() => openScreen('Post', { postId })} {...linkProps} />
      )}
      {listId && (
        <Chip title="Open list" onPress={() => openScreen('List', { listId })} {...linkProps} />
      )}
    </View>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    panel: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADIUS.input,
      backgroundColor: palette.background,
    },
    link: { alignSelf: 'flex-start' },
    image: {
      width: IMAGE_SIZE,
      height: IMAGE_SIZE,
      borderRadius: RADIUS.cover,
      backgroundColor: palette.tint,
      overflow: 'hidden',
    },
  });
