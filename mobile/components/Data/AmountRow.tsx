import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/Kit/Row';
import { Text } from '@/components/Kit/Text';
import { useIsNarrow } from '@/lib/hooks/useIsNarrow';
import { styles } from './style';

interface AmountRowProps extends Omit<ComponentProps<typeof Row>, 'trailing'> {
  amount: ReactNode;
  /** Sits under the amount. */
  caption?: string | null;
}

/** A record and its amount. On a narrow screen the icons give their room to its name. */
export function AmountRow({ amount, caption, ...row }: AmountRowProps): ReactElement {
  return (
    <Row
      {...row}
      {...(useIsNarrow() && { icon: undefined, chevron: false })}
      trailing={
        <View style={styles.figure}>
          {amount}
          {caption ? <Text variant="caption">{caption}</Text> : null}
        </View>
      }
    />
  );
}
