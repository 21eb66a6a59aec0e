import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '../../constants/layout';
import { useStyles } from '../../hooks/useTheme';
import { fitTitleSize, getCoverDesign } from '../../utils/covers';
import { getItemOverline } from '../../utils/itemLabels';
import FadeInImage from '../FadeInImage';
import ItemCover from '../items/ItemCover';
import Text from '../Text';
import CreatorLink from './CreatorLink';
import ExternalLink from './ExternalLink';
import { useTopBarHeight } from './ItemTopBar';

const MAX_COVER_WIDTH = 128;
const LONG_TITLE_LENGTH = 36;
// Beyond either limit, the title goes below the cover.
const MAX_SIDE_TITLE_LENGTH = 60;
const MAX_SIDE_FONT_SCALE = 1.3;
// The gradient shows through the image, which keeps white text readable over a white picture.
const BACKDROP_OPACITY = 0.22;

export default function ItemHero({ item }) {
  const styles = useStyles(createStyles);
  const paddingTop = useTopBarHeight();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_SIDE_FONT_SCALE || item.title.length > MAX_SIDE_TITLE_LENGTH;
  const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(width / 3));
  const textWidth = width - 2 * GUTTER - (isStacked ? 0 : coverWidth + SPACING.lg);
  const fontSize = fitTitleSize(
    item.title,
    textWidth,
    item.title.length > LONG_TITLE_LENGTH ? 21 : 28,
  );
  return (
    <LinearGradient colors={getCoverDesign(item.id).palette.hero} style={styles.hero}>
      <View style={styles.backdrop}>
        <FadeInImage url={item.thumbnailUrl} blurRadius={24} />
      </View>
      <View style={[styles.content, !isStacked && styles.row, { paddingTop }]}>
        <ItemCover item={item} width={coverWidth} isFullSize style={styles.cover} />
        <View style={[styles.text, item.type === 'artist' && !isStacked && styles.centered]}>
          <Text variant="overline" color="onPrimary">
            {getItemOverline(item)}
          </Text>
          <Text
            role="heading"
            variant="hero"
            color="onPrimary"
            style={[styles.title, { fontSize, lineHeight: fontSize * 1.2 }]}
          >
            {item.title}
          </Text>
          {item.creatorIds.map((creatorId, index) => (
            <CreatorLink key={creatorId} creatorId={creatorId} name={item.creatorNames?.[index]} />
          ))}
          <ExternalLink url={item.externalUrl} />
        </View>
      </View>
    </LinearGradient>
  );
}

const createStyles = (palette) =>
  StyleSheet.create({
    hero: {
      marginHorizontal: -GUTTER,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
      overflow: 'hidden',
    },
    backdrop: { position: 'absolute', inset: 0, opacity: BACKDROP_OPACITY },
    content: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
    row: { flexDirection: 'row' },
    cover: { boxShadow: palette.raisedShadow },
    text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', justifyContent: 'flex-end' },
    centered: { justifyContent: 'center' },
    title: { marginTop: SPACING.xs, textAlign: 'left' },
  });
