import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { Row } from './Row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, ...control }: SwitchRowProps): ReactElement {
  return (
    <Row
      title={title}
      subtitle={subtitle}
      accessory={<Switch {...control} accessibilityLabel={title} hitSlop={12} />}
    />
  );
}
