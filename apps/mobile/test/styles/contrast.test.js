import { THEMES } from '../../src/styles';

const MIN_CONTRAST = 4.5;

/** The WCAG relative luminance of a '#RRGGBB' colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextAndBackgroundPairs(colors) {
  const statuses = [colors.green, colors.amber, colors.red];
  const textColors = [
    colors.foreground,
    colors.muted,
    colors.link,
    ...statuses.map(({ text }) => text),
  ];
  const surfaces = [...colors.backdrop, colors.card, colors.inset];
  return [
    ...textColors.flatMap(textColor => surfaces.map(surface => [textColor, surface])),
    ...statuses.map(({ text, tint }) => [text, tint]),
    ...colors.action.map(background => [colors.onAction, background]),
    [colors.onForeground, colors.foreground],
  ];
}

describe.each(Object.values(THEMES))('the $name theme', theme => {
  test.each(['light', 'dark'])('has 4.5:1 contrast for all text when %s', appearance => {
    const pairs = listTextAndBackgroundPairs(theme[appearance]);
    expect(pairs.filter(pair => getContrast(pair) < MIN_CONTRAST)).toEqual([]);
  });
});
