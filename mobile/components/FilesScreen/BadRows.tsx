import { formatCount } from '@family-office/core/format/amounts';
import type { ImportResult } from '@family-office/core/schemas/imports';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Kit/Banner';
import { Text } from '@/components/Kit/Text';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';

/** The remedy comes before the rows, of which there may be hundreds. */
export function BadRows({
  result: { problems, problemCount },
  remedy,
}: {
  result: ImportResult;
  remedy: ReactNode;
}): ReactElement {
  const words = useMaskedWords();
  return (
    <>
      <Banner
        tone="loss"
        title={`${formatCount(problemCount, 'row')} cannot be read`}
        message="An import is all or nothing. Correct the file, then choose it again."
      />
      {remedy}
      {problems.map(({ line, message }) => (
        <View key={`${line} ${message}`} accessible testID="import-problem">
          <Text variant="caption">{`Line ${line}`}</Text>
          <Text variant="label" tone="primary">
            {words.fileProblem(message)}
          </Text>
        </View>
      ))}
      {problemCount > problems.length && (
        <Text variant="caption">{`And ${formatCount(problemCount - problems.length, 'more row')}.`}</Text>
      )}
    </>
  );
}
