export type Palette = Record<
  | 'background'
  | 'surface'
  | 'surfaceMuted'
  | 'border'
  | 'text'
  | 'textMuted'
  | 'accent'
  | 'accentSoft'
  // Also the color of text on `period`, `fertile` and `warning` fills.
  | 'onAccent'
  | 'period'
  | 'periodSoft'
  | 'fertile'
  | 'fertileSoft'
  | 'luteal'
  | 'warning'
  | 'warningSoft',
  string
>;

export type ColorRole = keyof Palette;
export type ThemePalettes = { light: Palette; dark: Palette };

export const DEFAULT_PALETTES: ThemePalettes = {
  light: {
    background: '#FBF7F4',
    surface: '#FFFFFF',
    surfaceMuted: '#F2EAE5',
    border: '#EADFD9',
    text: '#2A1E26',
    textMuted: '#6C5E67',
    accent: '#6E3A5F',
    accentSoft: '#F2E5EE',
    onAccent: '#FFFFFF',
    period: '#BF2F4D',
    periodSoft: '#FBE3E6',
    fertile: '#0F7472',
    fertileSoft: '#D7EFEA',
    luteal: '#DCD0EC',
    warning: '#8F5407',
    warningSoft: '#FCEFD6',
  },
  dark: {
    background: '#161115',
    surface: '#231B21',
    surfaceMuted: '#30262D',
    border: '#3A2F37',
    text: '#F6EEF2',
    textMuted: '#B3A4AD',
    accent: '#E2B3D3',
    accentSoft: '#3B2736',
    onAccent: '#2A1425',
    period: '#FF8499',
    periodSoft: '#45212A',
    fertile: '#63D0C4',
    fertileSoft: '#173533',
    luteal: '#4B4062',
    warning: '#F2BC66',
    warningSoft: '#3A2C15',
  },
};

/** A tone pairs a foreground role with the background role that it is legible on. */
export const TONES = {
  accent: { strong: 'accent', soft: 'accentSoft' },
  period: { strong: 'period', soft: 'periodSoft' },
  fertile: { strong: 'fertile', soft: 'fertileSoft' },
  warning: { strong: 'warning', soft: 'warningSoft' },
  neutral: { strong: 'textMuted', soft: 'surfaceMuted' },
} satisfies Record<string, { strong: ColorRole; soft: ColorRole }>;

export type Tone = keyof typeof TONES;
