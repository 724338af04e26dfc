import { THEME_IDS } from '@/domain/premium/themeSettings';

import { convertOklchToHex } from './convertOklchToHex';
import { getTheme } from './getTheme';

const MINIMUM_TEXT_CONTRAST = 4.5;
const STRONG_ROLES = ['accent', 'period', 'fertile', 'warning'];
const SOFT_ROLES = STRONG_ROLES.map((role) => `${role}Soft`);

function combineRoles(textRoles, backgroundRoles) {
  return textRoles.flatMap((textRole) => backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]));
}

const TEXT_PAIRS = [
  // Screens, cards, fields, notices, tags and calendar days.
  ...combineRoles(['text', 'textMuted', ...STRONG_ROLES], ['background', 'surface', 'surfaceMuted', ...SOFT_ROLES]),
  // Filled buttons, chips and period days.
  ...combineRoles(['onAccent'], [...STRONG_ROLES, 'textMuted']),
  // The toast, the selected day and the wheel's marker.
  ...combineRoles(['background', 'surface', 'accentSoft'], ['text']),
  // Labels inside bars.
  ...combineRoles(['text'], ['luteal', 'border']),
];

const THEME_CASES = THEME_IDS.flatMap((themeId) => [
  [themeId, 'light', getTheme(themeId, false).colors],
  [themeId, 'dark', getTheme(themeId, true).colors],
]);

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getRgbDistance(firstColor, secondColor) {
  const secondChannels = parseChannels(secondColor);
  return Math.hypot(...parseChannels(firstColor).map((channel, index) => channel - secondChannels[index]));
}

test('there are 14 themes beyond the default', () => {
  expect(THEME_IDS).toHaveLength(15);
});

test.each([
  [[1, 0, 0], '#FFFFFF'],
  [[0.62796, 0.25768, 29.234], '#FF0000'],
  [[0.45201, 0.31321, 264.052], '#0000FF'],
])('Oklch %j converts to %s', (oklch, expectedColor) => {
  expect(convertOklchToHex(...oklch)).toBe(expectedColor);
});

test.each(THEME_CASES)('every text pair of %s in %s has a contrast of at least 4.5', (_themeId, _scheme, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([textRole, backgroundRole]) => getContrastRatio(colors[textRole], colors[backgroundRole]) < MINIMUM_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test.each(THEME_CASES)('the period and fertile colors of %s in %s are far apart', (_themeId, _scheme, colors) => {
  expect(getRgbDistance(colors.period, colors.fertile)).toBeGreaterThan(150);
});

test.each(THEME_CASES)('no other theme resembles %s in %s', (themeId, scheme, colors) => {
  const similarThemeIds = THEME_IDS.filter((otherThemeId) => {
    const other = getTheme(otherThemeId, scheme === 'dark').colors;
    return getRgbDistance(colors.accent, other.accent) + getRgbDistance(colors.background, other.background) < 40;
  });
  expect(similarThemeIds).toEqual([themeId]);
});
