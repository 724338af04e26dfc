import type { PremiumThemeId } from '@/domain/premium/themeSettings';

import type { ThemeDefinition } from './createPalettes';

/** `periodHue` stays red and `fertileHue` teal or blue, each shifted away from the theme's accent. */
export const THEME_DEFINITIONS: Record<PremiumThemeId, ThemeDefinition> = {
  sage: {
    light: { background: [0.96, 0.016, 140], accent: [0.44, 0.08, 148] },
    dark: { background: [0.2, 0.024, 150], accent: [0.83, 0.08, 145] },
    periodHue: 27,
    fertileHue: 220,
  },
  ocean: {
    light: { background: [0.955, 0.024, 232], accent: [0.44, 0.1, 246] },
    dark: { background: [0.22, 0.042, 240], accent: [0.81, 0.1, 238] },
    periodHue: 14,
    fertileHue: 175,
  },
  apricot: {
    light: { background: [0.965, 0.024, 65], accent: [0.48, 0.125, 50] },
    dark: { background: [0.2, 0.024, 55], accent: [0.82, 0.115, 62] },
    periodHue: 8,
    fertileHue: 182,
  },
  midnight: {
    light: { background: [0.935, 0.028, 275], accent: [0.3, 0.11, 275] },
    dark: { background: [0.19, 0.05, 274], accent: [0.81, 0.095, 280] },
    periodHue: 5,
    fertileHue: 185,
  },
  ink: {
    light: { background: [0.965, 0, 0], accent: [0.23, 0, 0] },
    dark: { background: [0, 0, 0], accent: [0.94, 0, 0] },
    periodHue: 20,
    fertileHue: 200,
  },
  rose: {
    light: { background: [0.955, 0.024, 355], accent: [0.47, 0.17, 345] },
    dark: { background: [0.21, 0.048, 350], accent: [0.85, 0.1, 340] },
    periodHue: 28,
    fertileHue: 190,
  },
  lagoon: {
    light: { background: [0.96, 0.034, 185], accent: [0.45, 0.082, 182] },
    dark: { background: [0.22, 0.036, 195], accent: [0.86, 0.125, 178] },
    periodHue: 22,
    fertileHue: 255,
  },
  honey: {
    light: { background: [0.97, 0.05, 97], accent: [0.45, 0.092, 82] },
    dark: { background: [0.17, 0.012, 90], accent: [0.87, 0.155, 94] },
    periodHue: 18,
    fertileHue: 195,
  },
  olive: {
    light: { background: [0.945, 0.04, 116], accent: [0.41, 0.09, 120] },
    dark: { background: [0.225, 0.032, 115], accent: [0.85, 0.13, 120] },
    periodHue: 25,
    fertileHue: 210,
  },
  clay: {
    light: { background: [0.935, 0.024, 42], accent: [0.37, 0.07, 40] },
    dark: { background: [0.225, 0.04, 32], accent: [0.86, 0.055, 50] },
    periodHue: 10,
    fertileHue: 195,
  },
  lavender: {
    light: { background: [0.958, 0.024, 305], accent: [0.47, 0.17, 300] },
    dark: { background: [0.21, 0.058, 303], accent: [0.81, 0.115, 306] },
    periodHue: 15,
    fertileHue: 188,
  },
  porcelain: {
    light: { background: [0.982, 0.003, 260], accent: [0.46, 0.21, 264] },
    dark: { background: [0.235, 0.008, 260], accent: [0.76, 0.125, 258] },
    periodHue: 22,
    fertileHue: 178,
  },
  fig: {
    light: { background: [0.965, 0.028, 135], accent: [0.38, 0.13, 322] },
    dark: { background: [0.21, 0.036, 160], accent: [0.81, 0.13, 325] },
    periodHue: 22,
    fertileHue: 205,
  },
  dune: {
    light: { background: [0.94, 0.026, 84], accent: [0.34, 0.055, 250] },
    dark: { background: [0.22, 0.022, 250], accent: [0.86, 0.06, 84] },
    periodHue: 30,
    fertileHue: 180,
  },
};
