export type ColorScheme = 'light' | 'dark';

const heroColors = {
  heroText: '#FFFFFF',
  heroTextSecondary: '#DCE7D2',
  heroInset: 'rgba(255, 255, 255, 0.1)',
  heroTrack: 'rgba(255, 255, 255, 0.18)',
  heroWithin: '#C5DFA5',
  heroWarning: '#EBC27A',
  heroOver: '#F0A39C',
};

const lightColors = {
  background: '#EFF6E0',
  surface: '#F7FAEF',
  surfaceNested: '#E9F0DA',
  border: '#DCE3D1',
  text: '#1C2A1E',
  textSecondary: '#5B6B5A',
  primary: '#28502E',
  onPrimary: '#FFFFFF',
  action: '#47682C',
  onAction: '#FFFFFF',
  softFill: '#DCE7D2',
  warningBar: '#B26A00',
  warningText: '#8A5A00',
  danger: '#B3453D',
  onDanger: '#FFFFFF',
  scrim: 'rgba(12, 22, 14, 0.45)',
  heroStart: '#28502E',
  heroEnd: '#152A18',
  ...heroColors,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#011627',
  surface: '#0F1B17',
  surfaceNested: '#152520',
  border: '#22322C',
  text: '#EFF6E0',
  textSecondary: '#9BB09C',
  primary: '#AEC3B0',
  onPrimary: '#16241A',
  action: '#8FAE7A',
  onAction: '#12200F',
  softFill: '#25352A',
  warningBar: '#E0A84E',
  warningText: '#E0A84E',
  danger: '#E08079',
  onDanger: '#2A0D0A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  heroStart: '#28502E',
  heroEnd: '#011A0F',
  ...heroColors,
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const RADIUS = { card: 22, control: 14, full: 999 };
export const MIN_TOUCH_SIZE = 44;
/** On tablets the content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  display: 'SpaceGrotesk_700Bold',
};
