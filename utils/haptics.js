import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic() {
  impactAsync(ImpactFeedbackStyle.Light);
}
