export const SERIF_FONT = 'Fraunces_600SemiBold';

export const TEXT_VARIANTS = {
  hero: { fontFamily: SERIF_FONT, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: SERIF_FONT, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: SERIF_FONT, fontSize: 17, lineHeight: 22 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  name: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  metadata: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

/** Text in fixed-height chrome (header, tab bar) scales up to this factor; other text has no cap. */
export const CHROME_FONT_SCALE = 1.3;
