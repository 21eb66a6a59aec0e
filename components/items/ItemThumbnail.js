import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { SERIF_FONT } from '../../constants/typography';
import { usePalette } from '../../hooks/useTheme';
import { getCoverDesign } from '../../utils/covers';
import { formatVenueTime } from '../../utils/dates';
import Text from '../Text';
import ItemCover from './ItemCover';

/** What a row shows for an item: a date block for an event, otherwise the cover. */
export default function ItemThumbnail({ item, width }) {
  const { coverBorder } = usePalette();
  if (item.startsAt == null) return <ItemCover item={item} width={width} />;

  const { background, text } = getCoverDesign(item.id).palette;
  const getTextStyle = (scale) => ({
    color: text,
    fontSize: width * scale,
    lineHeight: width * scale * 1.2,
  });
  return (
    <View
      aria-hidden
      style={[
        styles.block,
        { width, height: width, backgroundColor: background, borderColor: coverBorder },
      ]}
    >
      <Text variant="overline" allowFontScaling={false} style={getTextStyle(0.2)}>
        {formatVenueTime(item.startsAt, item.timeZone, 'MMM')}
      </Text>
      <Text allowFontScaling={false} style={[styles.day, getTextStyle(0.42)]}>
        {formatVenueTime(item.startsAt, item.timeZone, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: StyleSheet.hairlineWidth,
  },
  day: { fontFamily: SERIF_FONT },
});
