import { COVER_PALETTES } from '../constants/colors';

/** Reordering changes every cover. */
const MOTIF_NAMES = [
  'discs',
  'arch',
  'waves',
  'rings',
  'peaks',
  'columns',
  'sunset',
  'petals',
  'steps',
];

/** FNV-1a, which gives the same value on every JavaScript engine. */
function hashText(text) {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return hash >>> 8;
}

export function getCoverDesign(id) {
  const hash = hashText(id);
  return {
    palette: COVER_PALETTES[hash % COVER_PALETTES.length],
    motifName: MOTIF_NAMES[hash % MOTIF_NAMES.length],
  };
}

// The first palette is too close to the dark theme's surfaces to serve as a plain disc.
const AVATAR_PALETTES = COVER_PALETTES.slice(1);

export function getAvatarPalette(userId) {
  return AVATAR_PALETTES[hashText(userId) % AVATAR_PALETTES.length];
}

const SERIF_CHARACTER_WIDTH_EM = 0.62;

/** Returns a font size of up to `maxSize` at which the title's longest word fits `lineWidth`. */
export function fitTitleSize(title, lineWidth, maxSize) {
  const longestWordLength = Math.max(...title.split(/[\s-]+/).map((word) => word.length));
  const fittingSize = lineWidth / (longestWordLength * SERIF_CHARACTER_WIDTH_EM);
  return Math.max(maxSize * 0.68, Math.min(maxSize, fittingSize));
}
