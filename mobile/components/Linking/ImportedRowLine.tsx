import { formatDay } from '@family-office/core/format/dates';
import type { ImportedRow } from '@family-office/core/schemas/importedRows';
import type { ReactElement } from 'react';
import { AmountRow } from '@/components/Data/AmountRow';
import { Amount } from '@/components/Figures/Amount';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { palette } from '@/lib/theme';

export function ImportedRowLine({ row, onPress }: { row: ImportedRow; onPress?: () => void }): ReactElement {
  const words = useMaskedWords();
  const incoming = row.direction === 'in';
  // A refund is a negative expense, so the sign to show comes from the direction alone.
  const size = row.amount.replace('-', '');
  return (
    <AmountRow
      icon={incoming ? 'arrow-down' : 'arrow-up'}
      color={incoming ? palette.green : palette.orange}
      title={words.freeText(row.payee)}
      subtitle={`${incoming ? 'Into' : 'From'} ${row.accountName}`}
      caption={formatDay(row.date)}
      amount={<Amount value={incoming ? size : `-${size}`} currency={row.currency} signed />}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
