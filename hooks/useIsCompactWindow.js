import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 340;

/** Tells whether a small phone or large text leaves too little width for the regular layout. */
export function useIsCompactWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
