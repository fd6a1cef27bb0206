import { useColorScheme } from 'react-native';
import { BRAND } from '../brand.ts';

const LIGHT = {
  ground: '#FBF7F2',
  surface: '#FFFFFF',
  sunken: '#F2EAE2',
  text: '#231A21',
  muted: '#62565E',
  line: '#E4D9D0',
  outline: '#84767F',
  accent: BRAND.accent.light,
  onAccent: '#FFFFFF',
  accentSoft: '#F3E6F0',
  signal: '#B8141F',
  success: '#1E6B3F',
  warning: '#874400',
  warningSoft: '#FDF0DC',
};
export type Colours = typeof LIGHT;
const DARK: Colours = {
  ground: '#181317',
  surface: '#241D23',
  sunken: '#2F262E',
  text: '#F6EFF3',
  muted: '#C0B2BB',
  line: '#3D333B',
  outline: '#93848E',
  accent: BRAND.accent.dark,
  onAccent: '#2E0F2A',
  accentSoft: '#3E2A3B',
  signal: '#FF9A96',
  success: '#8FD6A8',
  warning: '#F5C07A',
  warningSoft: '#3A2A14',
};

export function useColours(): Colours {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

export const FONTS = {
  heading: 'Fraunces_600SemiBold',
  regular: 'SourceSans3_400Regular',
  bold: 'SourceSans3_600SemiBold',
};

export const TYPE = {
  display: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.heading, fontSize: 23, lineHeight: 29 },
  lead: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 26 },
  note: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
};

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const RADIUS = { card: 20, field: 14, pill: 999 };
export const TOUCH = { target: 48, control: 56 };
export const COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
