import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getCoverDesign } from '../../utils/covers';

// Scroll events arrive a frame late; the hero hides the excess.
const OVERLAP = 80;

/** Fills the gap that opens above the hero when iOS lets the list be pulled past its top. */
export default function HeroOverscroll({ itemId, scrollOffset }) {
  const [backgroundColor] = getCoverDesign(itemId).palette.hero;
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(0, OVERLAP - scrollOffset.get()),
  }));
  return <Animated.View style={[styles.fill, { backgroundColor }, heightStyle]} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, left: 0, right: 0 },
});
