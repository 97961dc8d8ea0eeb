import {
  countingNotes,
  type CountedEntry,
  type EntrySetting,
  type Fix,
} from '@family-office/core/entry/counting';
import { formatDay } from '@family-office/core/format/dates';
import { daySchema } from '@family-office/core/schemas/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from '@/components/Data/style';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { openData } from '@/lib/ledger/routes';

interface CountingNotesProps {
  entry: CountedEntry;
  accountId: string;
  setting: EntrySetting | undefined;
  onRedate: (date: string) => void;
  /** Takes the value of the entry's own day in the form itself, in place of the valuation form. */
  onRevalue?: (holdingId: string) => void;
}

/** Says how an entry will count when it will not count at once, with a tap for each way to change that. */
export function CountingNotes({
  entry,
  accountId,
  setting,
  onRedate,
  onRevalue,
}: CountingNotesProps): ReactElement | null {
  if (!setting || !daySchema.safeParse(entry.date).success) return null;

  function apply(fix: Fix): void {
    if (fix.type === 'date') return onRedate(fix.date);
    const { holdingId, date } = fix;
    if (holdingId === null) return openData('account', { id: accountId });
    if (onRevalue && date === entry.date) return onRevalue(holdingId);
    openData('valuation', { holdingId, date });
  }

  function labelOf({ type, date }: Fix): string {
    if (type === 'date') return `Date it ${formatDay(date)}`;
    return date < entry.date ? 'Add an earlier value' : 'Add the value';
  }

  return (
    <>
      {countingNotes(entry, setting).map(({ title, message, fixes }) => (
        <Card key={title} testID="counting-note">
          <Text variant="heading" tone="warning" role="heading">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
          <View style={styles.links}>
            {fixes.map((fix) => (
              <Button key={fix.type} variant="text" label={labelOf(fix)} onPress={() => apply(fix)} />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}
