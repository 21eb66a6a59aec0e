import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { SERIF_FONT } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';
import { fitTitleSize, getCoverDesign } from '../../utils/covers';
import { getItemByline, getItemKind } from '../../utils/itemLabels';
import FadeInImage from '../FadeInImage';
import Icon from '../Icon';
import Text from '../Text';
import CoverMotif from './CoverMotif';

const TITLE_MIN_WIDTH = 72;
const BYLINE_MIN_WIDTH = 96;

function CoverLettering({ item, width, shape, color }) {
  const inset = width * 0.09;
  const isPoster = shape === 'poster';
  const fontSize = fitTitleSize(item.title, width - 2 * inset, width * (isPoster ? 0.15 : 0.135));
  const byline = width >= BYLINE_MIN_WIDTH ? getItemByline(item) : '';
  const bylineSize = Math.max(9, width * 0.078);
  return (
    <View style={[styles.lettering, { padding: inset }]}>
      {width < TITLE_MIN_WIDTH ? (
        <Icon name={getItemKind(item).icon} size={Math.max(11, width * 0.24)} style={{ color }} />
      ) : (
        <Text
          allowFontScaling={false}
          numberOfLines={isPoster ? 3 : 2}
          style={[styles.title, { color, fontSize, lineHeight: fontSize * 1.14 }]}
        >
          {item.title}
        </Text>
      )}
      {byline !== '' && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color, fontSize: bylineSize, lineHeight: bylineSize * 1.5 }}
        >
          {byline}
        </Text>
      )}
    </View>
  );
}

/**
 * The item's image over its generated cover. A grid passes one `shape` (`poster`, `square` or
 * `round`) for all its covers. Only a detail screen sets `isFullSize`; lists load the thumbnail.
 */
function ItemCover({ item, width, shape = getItemKind(item).shape, isFullSize = false, style }) {
  const { coverBorder } = usePalette();
  const { palette, motifName } = getCoverDesign(item.id);
  const isRound = shape === 'round';
  const frame = {
    width,
    height: shape === 'poster' ? width * 1.5 : width,
    borderRadius: isRound ? width / 2 : RADIUS.cover,
    borderColor: coverBorder,
    backgroundColor: palette.background,
  };
  return (
    <View aria-hidden style={[styles.cover, frame, style]}>
      <CoverMotif name={motifName} color={palette.motif} layout={isRound ? 'centered' : shape} />
      {!isRound && <CoverLettering item={item} width={width} shape={shape} color={palette.text} />}
      <FadeInImage url={isFullSize ? item.imageUrl : item.thumbnailUrl} />
    </View>
  );
}

export default memo(ItemCover);

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderWidth: StyleSheet.hairlineWidth },
  lettering: { flex: 1, justifyContent: 'flex-end' },
  title: { fontFamily: SERIF_FONT },
});
