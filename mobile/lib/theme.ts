import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

export const palette = {
  violet: '#7c5cff',
  blue: '#2d9eff',
  green: '#2ee58f',
  orange: '#ff8346',
  pink: '#ff5ca8',
  amber: '#ffb020',
  slate: '#8b93b0',
} as const;

/** Stand-ins for the palette's colours that are too light to carry a white icon. */
export const deepened: Record<string, string> = { [palette.green]: '#17a863', [palette.amber]: '#c98200' };

export const colors = {
  page: '#0b0d14',
  card: '#141826',
  raised: '#1a1f31',
  header: '#1b1736',
  headerGlass: 'rgba(29,24,58,0.88)',
  hairline: 'rgba(244,246,255,0.10)',
  border: 'rgba(244,246,255,0.16)',
  pressed: 'rgba(244,246,255,0.06)',
  handle: 'rgba(244,246,255,0.40)',
  text: '#f4f6ff',
  textSecondary: 'rgba(244,246,255,0.62)',
  accent: palette.violet,
  accentText: '#9f86ff',
  accentSoft: 'rgba(124,92,255,0.20)',
  onAccent: '#ffffff',
  gain: palette.green,
  warning: palette.amber,
  warningSoft: 'rgba(255,176,32,0.08)',
  warningBorder: 'rgba(255,176,32,0.55)',
  loss: '#ff5c7a',
  lossSoft: 'rgba(255,92,122,0.08)',
  /** The loss colour, darkened to carry white text. */
  danger: '#d43757',
  benchmark: palette.slate,
  scrim: 'rgba(0,0,0,0.55)',
} as const;

export const seriesColors = [
  palette.violet,
  palette.blue,
  palette.green,
  palette.orange,
  palette.pink,
  palette.amber,
  palette.slate,
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 24, row: 22, control: 16, pill: 999 } as const;
export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;
export const opacity = { pressed: 0.7, pending: 0.6, disabled: 0.45 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.border,
    outlineVariant: colors.hairline,
    error: colors.loss,
    backdrop: colors.scrim,
  },
};

const regularFont = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const mediumFont = { fontFamily: fonts.medium, fontWeight: 'normal' } as const;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.header,
    text: colors.text,
    border: colors.hairline,
    notification: colors.loss,
  },
  fonts: { regular: regularFont, medium: mediumFont, bold: mediumFont, heavy: mediumFont },
};
