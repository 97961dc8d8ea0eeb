import { countingNotes, holdingChangedBy, withValueOn } from '@family-office/core/entry/counting';
import {
  storedKind,
  type TransactionBody,
  type TransactionDraft,
} from '@family-office/core/entry/transactionDraft';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from '@/components/Data/style';
import { CountingNotes } from '@/components/DataFields/CountingNotes';
import { AmountField } from '@/components/Fields/AmountField';
import { Button } from '@/components/Kit/Button';
import type { SchemaForm } from '@/lib/forms/useSchemaForm';
import { useEntrySetting } from '@/lib/hooks/useEntrySetting';

interface HowItCountsProps {
  form: SchemaForm<TransactionDraft, TransactionBody>;
  draft: TransactionDraft;
  /** The holding whose new value is being typed. */
  revalued: Holding | undefined;
  /** Only a new transaction can be saved together with a value. */
  isNew: boolean;
  onRedate: (date: string) => void;
}

/** A transaction never changes a value by itself, so the form offers to record the new one. */
export function HowItCounts({ form, draft, revalued, isNew, onRedate }: HowItCountsProps): ReactElement {
  const stored = useEntrySetting(draft);
  const setting = stored && revalued ? withValueOn(stored, revalued.id, draft.date) : stored;
  const entry = {
    kind: storedKind(draft.kind),
    date: draft.date,
    household: draft.household === true,
    refund: draft.amount.startsWith('-'),
  };
  const canRevalue = isNew && !revalued;
  // A note about the entry makes its own offer.
  const offered =
    canRevalue && setting && draft.date && countingNotes(entry, setting).length === 0
      ? holdingChangedBy(entry, setting)
      : null;

  function revalue(holdingId: string | null): void {
    form.setValue('newValue', '');
    form.setValue('revaluedHoldingId', holdingId, { shouldDirty: true });
  }

  return (
    <>
      {revalued && (
        <View>
          <AmountField
            control={form.control}
            name="newValue"
            label={`New value of ${revalued.name}`}
            currency={revalued.currency}
            allowNegative
            hint="All of it, after this transaction."
          />
          <View style={styles.links}>
            <Button variant="text" label="Leave the value as it is" onPress={() => revalue(null)} />
          </View>
        </View>
      )}
      <CountingNotes
        entry={entry}
        accountId={draft.accountId}
        setting={setting}
        onRedate={onRedate}
        onRevalue={canRevalue ? revalue : undefined}
      />
      {offered && (
        <View style={styles.links}>
          <Button
            variant="text"
            icon="add"
            label={`Record the new value of ${offered.name}`}
            onPress={() => revalue(offered.id)}
          />
        </View>
      )}
    </>
  );
}
