import { THEMES } from './themes.js';

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['colors', 'tones', 'gradients', 'shadows'])(
  'both themes define the same %s',
  (group) => {
    expect(Object.keys(THEMES.dark[group])).toEqual(Object.keys(THEMES.light[group]));
  },
);

test.each(['light', 'dark'])('all text has a contrast of 4.5 or more in the %s theme', (scheme) => {
  const { colors, tones, gradients } = THEMES[scheme];
  const surfaces = [colors.card, colors.input, ...gradients.backdrop];
  const colorPairs = [
    ...surfaces.flatMap((surface) => [
      [colors.text, surface],
      [colors.textSecondary, surface],
    ]),
    ...Object.values(tones).flatMap((tone) => [
      [tone.text, tone.fill],
      [tone.text, colors.card],
    ]),
    ...gradients.hero.map((surface) => [colors.onDarkSecondary, surface]),
    ...[...gradients.button, colors.countBadge, colors.inverse].map((surface) => [
      colors.onDark,
      surface,
    ]),
  ];

  expect(colorPairs.filter((colorPair) => getContrast(colorPair) < 4.5)).toEqual([]);
});
