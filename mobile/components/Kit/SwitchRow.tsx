import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { spacing } from '@/lib/theme';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The words are a touch target too, since a switch is smaller than a thumb. Screen readers get the switch alone. */
export function SwitchRow({ title, subtitle, ...control }: SwitchRowProps): ReactElement {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={control.disabled ? undefined : () => control.onValueChange(!control.value)}
      accessory={
        <Switch
          {...control}
          accessibilityLabel={title}
          style={[styles.switch, control.disabled && styles.disabled]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginLeft: spacing.md }, disabled: { opacity: 0.35 } });
