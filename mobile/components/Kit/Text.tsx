import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts } from '@/lib/theme';

export const toneColors = {
  primary: colors.text,
  secondary: colors.textSecondary,
  accent: colors.accentText,
  gain: colors.gain,
  warning: colors.warning,
  loss: colors.loss,
  onAccent: colors.onAccent,
} as const;

export type TextTone = keyof typeof toneColors;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  medium?: boolean;
  /** For figures that line up. Not for words, since it widens hyphens too. */
  tabular?: boolean;
}

export function Text({ variant = 'body', tone, medium, tabular, style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' ? 1.2 : 1.8}
      {...props}
      style={[
        styles.base,
        variants[variant],
        medium && styles.medium,
        tabular && styles.tabular,
        tone && tones[tone],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { color: colors.text, fontFamily: fonts.regular },
  tabular: { fontVariant: ['tabular-nums'] },
  medium: { fontFamily: fonts.medium },
});

const tones = StyleSheet.create(
  Object.fromEntries(Object.entries(toneColors).map(([tone, color]) => [tone, { color }])),
);

const variants = StyleSheet.create({
  hero: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  figure: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 19, color: colors.textSecondary },
  caption: { fontSize: 12, lineHeight: 17, color: colors.textSecondary },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
});
