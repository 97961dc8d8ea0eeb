import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
