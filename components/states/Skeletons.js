import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AVATAR_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { usePalette } from '../../hooks/useTheme';
import Card from '../Card';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Announces its children as one loading indicator, and pulses them. */
export function SkeletonGroup({ style, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 12, radius = 6 }) {
  const { divider } = usePalette();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: divider }} />;
}

export function UserRowSkeleton() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={AVATAR_SIZE.medium} height={AVATAR_SIZE.medium} radius={RADIUS.pill} />
      <View style={styles.lines}>
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="32%" />
      </View>
    </View>
  );
}

export function ItemRowSkeleton({ coverWidth = 52 }) {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={coverWidth} height={coverWidth * 1.5} radius={RADIUS.cover} />
      <View style={styles.lines}>
        <SkeletonBlock width="30%" height={10} />
        <SkeletonBlock width="72%" height={18} />
        <SkeletonBlock width="44%" />
      </View>
    </View>
  );
}

export function PostCardSkeleton() {
  return (
    <Card style={styles.card}>
      <UserRowSkeleton />
      <ItemRowSkeleton coverWidth={76} />
      <SkeletonBlock />
      <SkeletonBlock width="64%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
  card: { gap: SPACING.md },
});
