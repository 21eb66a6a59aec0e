import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR } from '../constants/layout';

/** Returns the distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the height that the tab bar and its Compose button cover. */
export function useTabBarClearance() {
  return useTabBarOffset() + TAB_BAR.height + TAB_BAR.buttonSize / 2;
}

/** Returns the padding that keeps scrolling content clear of the home bar and the tab bar. */
export function useBottomInset() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = useTabBarClearance();
  const { bottom } = useSafeAreaInsets();
  return (isInTab ? tabBarClearance : bottom) + SPACING.lg;
}
