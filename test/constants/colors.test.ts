import { colorSchemes } from '@/constants/colors';

/** WCAG's relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors: string[]) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(colorSchemes))('%s text has a contrast of 4.5 or more', (_, colors) => {
  const { surface, background, fill, text, textSecondary, primary, header } = colors;
  const pairs = [
    ...[text, textSecondary, primary].flatMap((color) => [
      [color, surface],
      [color, background],
    ]),
    [textSecondary, fill],
    [colors.onPrimary, primary],
    [colors.onSelected, colors.selected],
    [colors.onHeaderMuted, header],
    [colors.headerSuccess, colors.toast],
    ...Object.values(colors.tones).flatMap((tone) => [
      [tone.text, tone.tint],
      [tone.text, surface],
      [text, tone.tint],
    ]),
  ];
  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
