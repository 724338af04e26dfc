import { convertOklchToHex } from './convertOklchToHex';
import { DEFAULT_PALETTES, type Palette, type ThemePalettes } from './palette';

type Oklch = [lightness: number, chroma: number, hueDegrees: number];

type BaseColors = { background: Oklch; accent: Oklch };

/** The base colors of a theme. The other roles are fixed lightness offsets from them. */
export type ThemeDefinition = { light: BaseColors; dark: BaseColors; periodHue: number; fertileHue: number };

function createLightPalette({ light, periodHue, fertileHue }: ThemeDefinition): Palette {
  const [lightness, chroma, hue] = light.background;
  const [, accentChroma, accentHue] = light.accent;
  const softLightness = Math.min(0.93, lightness - 0.035);
  return {
    background: convertOklchToHex(lightness, chroma, hue),
    surface: convertOklchToHex(Math.min(1, lightness + 0.045), chroma * 0.2, hue),
    surfaceMuted: convertOklchToHex(lightness - 0.035, chroma * 1.1, hue),
    border: convertOklchToHex(lightness - 0.065, chroma * 1.2, hue),
    text: convertOklchToHex(0.25, accentChroma * 0.3, accentHue),
    textMuted: convertOklchToHex(0.46, accentChroma * 0.25, accentHue),
    accent: convertOklchToHex(...light.accent),
    accentSoft: convertOklchToHex(softLightness - 0.01, Math.min(0.04, accentChroma * 0.38), accentHue),
    onAccent: '#FFFFFF',
    period: convertOklchToHex(0.5, 0.175, periodHue),
    periodSoft: convertOklchToHex(softLightness, 0.036, periodHue),
    fertile: convertOklchToHex(0.465, 0.08, fertileHue),
    fertileSoft: convertOklchToHex(softLightness, 0.036, fertileHue),
    luteal: convertOklchToHex(0.85, Math.min(0.065, accentChroma * 0.6), accentHue),
    warning: convertOklchToHex(0.48, 0.105, 65),
    warningSoft: convertOklchToHex(softLightness + 0.01, 0.06, 82),
  };
}

function createDarkPalette({ dark, periodHue, fertileHue }: ThemeDefinition): Palette {
  const [lightness, chroma, hue] = dark.background;
  const [, accentChroma, accentHue] = dark.accent;
  const surfaceLightness = Math.max(0.21, lightness + 0.045);
  return {
    background: convertOklchToHex(lightness, chroma, hue),
    surface: convertOklchToHex(surfaceLightness, chroma * 1.1, hue),
    surfaceMuted: convertOklchToHex(surfaceLightness + 0.05, chroma * 1.15, hue),
    border: convertOklchToHex(surfaceLightness + 0.085, chroma * 1.15, hue),
    text: convertOklchToHex(0.96, chroma * 0.3, hue),
    textMuted: convertOklchToHex(0.77, chroma * 0.6, hue),
    accent: convertOklchToHex(...dark.accent),
    accentSoft: convertOklchToHex(0.33, accentChroma * 0.4, accentHue),
    onAccent: convertOklchToHex(0.2, accentChroma * 0.3, accentHue),
    period: convertOklchToHex(0.76, 0.145, periodHue),
    periodSoft: convertOklchToHex(0.32, 0.06, periodHue),
    fertile: convertOklchToHex(0.8, 0.1, fertileHue),
    fertileSoft: convertOklchToHex(0.33, 0.045, fertileHue),
    luteal: convertOklchToHex(0.42, chroma * 1.5, hue),
    warning: DEFAULT_PALETTES.dark.warning,
    warningSoft: DEFAULT_PALETTES.dark.warningSoft,
  };
}

export function createPalettes(definition: ThemeDefinition): ThemePalettes {
  return { light: createLightPalette(definition), dark: createDarkPalette(definition) };
}
