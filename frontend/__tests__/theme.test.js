import { palettes } from '../src/theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))('all text keeps a contrast of 4.5 in the %s theme', (_name, colors) => {
  const tones = Object.values(colors.tones);
  const inks = [colors.ink, colors.inkSoft, colors.inkMuted, ...tones.map(({ ink }) => ink)];
  const grounds = [colors.canvas, colors.surface, colors.sunken, ...tones.map(({ tint }) => tint)];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    [colors.onFill, colors.fill],
    [colors.onFill, colors.alarm],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
