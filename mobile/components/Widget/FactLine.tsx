import { Children, Fragment, type ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Kit/Text';

/** A small line of facts with dots between them. Absent ones leave no dot. */
export function FactLine({ children, ...props }: Omit<TextProps, 'variant'>): ReactElement {
  const facts = Children.toArray(children).filter((fact) => fact !== '');
  return (
    <Text variant="caption" {...props}>
      {facts.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          {fact}
        </Fragment>
      ))}
    </Text>
  );
}
