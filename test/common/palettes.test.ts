import { darkPalette, lightPalette } from "../../src/common/theme/palettes";

const AA_CONTRAST = 4.5;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrast(colors: string[]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["light", lightPalette],
  ["dark", darkPalette],
])("every text colour of the %s palette has AA contrast", (_name, palette) => {
  const tones = Object.values(palette.tones);
  const textColors = [
    palette.text,
    palette.secondaryText,
    palette.primary,
    ...tones.map((tone) => tone.foreground),
  ];
  const surfaces = [
    palette.background,
    palette.surface,
    palette.tintedSurface,
    palette.backdropShape,
  ];
  const pairs = [
    [palette.onPrimary, palette.primary],
    ...tones.map((tone) => [tone.foreground, tone.container]),
    ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
  ];

  expect(pairs.filter((pair) => getContrast(pair) < AA_CONTRAST)).toEqual([]);
});
