import { createContext, useContext } from 'react';

import { PALETTES } from '../constants/colors';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return useContext(PaletteContext);
}

const stylesByFactory = new WeakMap();

/** Returns `createStyles(palette)`, built once for each colour scheme. */
export function useStyles(createStyles) {
  const palette = usePalette();
  return getStyles(createStyles, palette);
}

function getStyles(createStyles, palette) {
  const stylesByScheme = stylesByFactory.get(createStyles) ?? {};
  stylesByScheme[palette.scheme] ??= createStyles(palette);
  stylesByFactory.set(createStyles, stylesByScheme);
  return stylesByScheme[palette.scheme];
}
