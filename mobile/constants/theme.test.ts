import { DARK_COLORS, LIGHT_COLORS, TINT_OPACITIES } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLOR_NAMES = [
  ...['text', 'muted', 'success', 'warning', 'error'],
  ...Object.keys(LIGHT_COLORS).filter((name) => name.endsWith('Text')),
];
const FILL_COLOR_NAMES = ['primary', 'violet', 'zone1', 'zone2', 'zone3', 'zone4', 'zone5'];

function parseChannels(hex) {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16) / 255);
}

function blendColors(tint, opacity, surface) {
  return tint.map((channel, index) => channel * opacity + surface[index] * (1 - opacity));
}

// https://www.w3.org/TR/WCAG22/#dfn-relative-luminance
function calculateLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstColor, secondColor) {
  const ratio = (calculateLuminance(firstColor) + 0.05) / (calculateLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme has a contrast of 4.5:1', (_theme, colors) => {
  const getColor = (name) => parseChannels(colors[name]);
  const hasLowContrast = (name, surface) =>
    calculateContrastRatio(getColor(name), surface) < MIN_CONTRAST_RATIO;
  const getTagFill = (name, surface) => blendColors(getColor(name), TINT_OPACITIES.tag, surface);

  it.each(['background', 'card', 'raised'])('for every text color on %s', (surface) => {
    expect(TEXT_COLOR_NAMES.filter((name) => hasLowContrast(name, getColor(surface)))).toEqual([]);
  });

  it.each(['background', 'card'])('for a tag of every text color on %s', (surface) => {
    const failingNames = TEXT_COLOR_NAMES.filter((name) =>
      hasLowContrast(name, getTagFill(name, getColor(surface))),
    );

    expect(failingNames).toEqual([]);
  });

  it.each(['background', 'card'])('for the text in a banner of every color on %s', (surface) => {
    const failingNames = TEXT_COLOR_NAMES.filter((name) =>
      hasLowContrast('text', blendColors(getColor(name), TINT_OPACITIES.banner, getColor(surface))),
    );

    expect(failingNames).toEqual([]);
  });

  it('for onPrimary on every fill', () => {
    expect(FILL_COLOR_NAMES.filter((name) => hasLowContrast('onPrimary', getColor(name)))).toEqual(
      [],
    );
  });

  describe('on a card row highlighted with bg-primary/15', () => {
    const rowFill = blendColors(getColor('primary'), 0.15, getColor('card'));

    it.each(['text', 'muted', 'primaryText'])('for %s', (name) => {
      expect(hasLowContrast(name, rowFill)).toBe(false);
    });

    it('for the coach tag', () => {
      expect(hasLowContrast('primaryText', getTagFill('primaryText', rowFill))).toBe(false);
    });
  });

  describe.each(['heroStart', 'heroEnd'])('on %s', (surface) => {
    it.each(['white', 'heroAccent'])('for %s', (name) => {
      expect(hasLowContrast(name, getColor(surface))).toBe(false);
    });

    it('for a white tag', () => {
      expect(hasLowContrast('white', getTagFill('white', getColor(surface)))).toBe(false);
    });
  });
});
