import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Fraunces_500Medium };

export const FONT_FAMILIES = {
  serif: 'Fraunces_500Medium',
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 52, lineHeight: 60, letterSpacing: -1.2 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 20, lineHeight: 26 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
