import type { ReactElement } from 'react';
import { colors } from '@/lib/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  detail?: string;
  checked: boolean;
  onPress: () => void;
  /** One of several, in place of any of several. */
  single?: boolean;
}

export function CheckRow({ title, subtitle, detail, checked, onPress, single }: CheckRowProps): ReactElement {
  return (
    <Row
      role={single ? 'radio' : 'checkbox'}
      aria-checked={checked}
      accessibilityLabel={[title, subtitle, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      title={title}
      subtitle={subtitle}
      leading={
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={23}
          color={checked ? colors.accentText : colors.textSecondary}
        />
      }
      trailing={detail ? <Text variant="caption">{detail}</Text> : null}
    />
  );
}
