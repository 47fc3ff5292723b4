import { COLORS, type ColorName } from '../tokens';

function parseColor(color: string) {
  if (color.startsWith('#'))
    return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
  return color.match(/[\d.]+/g)!.map(Number);
}

/** Paints `layers` from the bottom up, and returns the WCAG relative luminance of the result. */
function getLuminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, layer) => {
      const alpha = layer[3] ?? 1;
      return below.map((channel, index) => channel * (1 - alpha) + layer[index]! * alpha);
    })
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

type Pair = [foreground: ColorName, backgroundLayers: ColorName[]];

function combine(foregrounds: ColorName[], backgrounds: ColorName[][]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((layers): Pair => [foreground, layers]),
  );
}

const TEXT_PAIRS: Pair[] = [
  ...combine(
    ['text', 'textSecondary', 'primary', 'warningText', 'danger'],
    [['background'], ['surface'], ['surfaceNested']],
  ),
  ...combine(
    ['heroText', 'heroTextSecondary'],
    [['heroStart'], ['heroEnd'], ['heroStart', 'heroInset']],
  ),
  ...combine(['heroWithin', 'heroWarning', 'heroOver'], [['heroStart'], ['heroEnd']]),
  ['onPrimary', ['primary']],
  ['onAction', ['action']],
  ['onDanger', ['danger']],
  ['primary', ['softFill']],
  ['background', ['text']],
];
const BAR_PAIRS = combine(['action', 'warningBar', 'danger'], [['border'], ['surface']]);

describe.each(['light', 'dark'] as const)('%s theme', (colorScheme) => {
  function getContrast(foreground: ColorName, backgroundLayers: ColorName[]) {
    const colors = COLORS[colorScheme];
    const luminances = [[foreground], backgroundLayers].map((layers) =>
      getLuminance(layers.map((name) => colors[name])),
    );
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  test.each(TEXT_PAIRS)('%s text on %j has a contrast of 4.5', (foreground, layers) => {
    expect(getContrast(foreground, layers)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(BAR_PAIRS)('a %s bar on %j has a contrast of 3', (foreground, layers) => {
    expect(getContrast(foreground, layers)).toBeGreaterThanOrEqual(3);
  });
});
