import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import Icon from './Icon';

/**
 * An outlined icon that fills with a spring when it turns on; Reanimated skips the spring under
 * reduced motion. `subjectId` keeps a recycled list row from springing.
 */
export default function ToggleIcon({
  name,
  isOn,
  subjectId,
  size,
  onColor = 'link',
  offColor = 'textSecondary',
}) {
  const scale = useSharedValue(1);
  const previous = useRef({ isOn, subjectId });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isOn && !previous.current.isOn && subjectId === previous.current.subjectId) {
      scale.set(withSequence(withTiming(1.35, { duration: 90 }), withSpring(1)));
    }
    previous.current = { isOn, subjectId };
  }, [isOn, subjectId, scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Icon name={isOn ? name : `${name}-outline`} size={size} color={isOn ? onColor : offColor} />
    </Animated.View>
  );
}
