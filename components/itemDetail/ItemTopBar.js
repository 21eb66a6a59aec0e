import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { CHROME_FONT_SCALE } from '../../constants/typography';
import { getCoverDesign } from '../../utils/covers';
import BackButton from '../frame/BackButton';
import Text from '../Text';
import ItemMenuButton from './ItemMenuButton';

const BACKGROUND_FADE_OFFSETS = [0, 24];
const TITLE_FADE_OFFSETS = [110, 160];

export function useTopBarHeight() {
  const { top } = useSafeAreaInsets();
  return Math.max(top, SPACING.md) + SPACING.xs + TOUCH_TARGET + SPACING.md;
}

function useFadeInStyle(scrollOffset, offsets) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), offsets, [0, 1], 'clamp'),
  }));
}

/** Floats over the hero, and gains a background and the title as the hero scrolls away. */
export default function ItemTopBar({ item, scrollOffset }) {
  const height = useTopBarHeight();
  const backgroundStyle = useFadeInStyle(scrollOffset, BACKGROUND_FADE_OFFSETS);
  const titleStyle = useFadeInStyle(scrollOffset, TITLE_FADE_OFFSETS);
  const [backgroundColor] = getCoverDesign(item.id).palette.hero;
  return (
    <View style={[styles.bar, { height }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, backgroundStyle]} />
      <View style={styles.row}>
        <BackButton />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text
            variant="title"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_FONT_SCALE}
          >
            {item.title}
          </Text>
        </Animated.View>
        <ItemMenuButton item={item} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0, justifyContent: 'flex-end' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
