import { formatCount, formatNumber } from '@family-office/core/format/amounts';
import type { ImportResult } from '@family-office/core/schemas/imports';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { styles } from './style';

const MAX_NAMED = 8;

const COUNTS = [
  { key: 'created', before: 'To create', after: 'Created' },
  { key: 'updated', before: 'To change', after: 'Changed' },
  { key: 'skipped', before: 'To skip', after: 'Skipped' },
] as const;

function NewNames({ noun, names }: { noun: string; names: string[] }): ReactElement | null {
  if (names.length === 0) return null;
  const rest = names.length > MAX_NAMED ? ` and ${names.length - MAX_NAMED} more` : '';
  return (
    <Text variant="caption">{`${formatCount(names.length, `new ${noun}`)}: ${names.slice(0, MAX_NAMED).join(', ')}${rest}`}</Text>
  );
}

/** What a file would do, or has done. */
export function ImportOutcome({
  result,
  done = false,
}: {
  result: ImportResult;
  done?: boolean;
}): ReactElement {
  const words = useMaskedWords();
  return (
    <>
      <View style={styles.counts}>
        {COUNTS.map(({ key, before, after }) => (
          <View key={key} accessible testID={`import-${key}`}>
            <Text variant="figure">{formatNumber(String(result[key]), 0)}</Text>
            <Text variant="caption">{done ? after : before}</Text>
          </View>
        ))}
      </View>
      <NewNames noun="account" names={result.newAccounts} />
      <NewNames noun="holding" names={result.newHoldings} />
      {result.notices.map((notice) => (
        <Text key={notice} variant="caption">
          {words.freeText(notice)}
        </Text>
      ))}
    </>
  );
}
