/** Sizes at the default text size. `maxSystemScale` caps the phone's own font scaling. */
export const textVariants = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', maxSystemScale: 1.2 },
  headline: { fontSize: 23, lineHeight: 29, fontWeight: '700', maxSystemScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', maxSystemScale: 1.6 },
  bodyStrong: { fontSize: 18, lineHeight: 24, fontWeight: '600', maxSystemScale: 2 },
  body: { fontSize: 18, lineHeight: 26, fontWeight: '400', maxSystemScale: 2 },
  smallStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600', maxSystemScale: 2 },
  small: { fontSize: 16, lineHeight: 22, fontWeight: '400', maxSystemScale: 2 },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600', maxSystemScale: 2 },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400', maxSystemScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const textSizeScales = { standard: 0.9, large: 1, extraLarge: 1.2 } as const;

export type TextSize = keyof typeof textSizeScales;
