import type { CSSProperties, ReactElement } from 'react';
import { colors, fonts, TOUCH_TARGET } from '@/lib/theme';
import type { DateTimeInputProps } from './DateTimeInput';

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: TOUCH_TARGET,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: 17,
};

export function DateTimeInput({ mode, label, value, latest, onChange }: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
