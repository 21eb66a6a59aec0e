import { StyleSheet, View } from 'react-native';

import { getItemByline, getItemOverline } from '../../utils/itemLabels';
import Text from '../Text';

/** The three lines beside a cover: type and year, title, creator. */
export default function ItemCaption({ item, titleVariant = 'rowTitle', titleLineCount = 2 }) {
  const byline = getItemByline(item);
  return (
    <View style={styles.caption}>
      <Text variant="overline" color="textSecondary" numberOfLines={2}>
        {getItemOverline(item)}
      </Text>
      <Text variant={titleVariant} numberOfLines={titleLineCount} style={styles.line}>
        {item.title}
      </Text>
      {byline !== '' && (
        <Text color="textSecondary" numberOfLines={1} style={[styles.line, styles.byline]}>
          {byline}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1, flexGrow: 1, gap: 2 },
  line: { textAlign: 'left' },
  byline: { fontSize: 14, lineHeight: 19 },
});
