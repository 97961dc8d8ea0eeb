import { formatDay } from '@family-office/core/format/dates';
import type { ImportedRow } from '@family-office/core/schemas/importedRows';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Row } from '@/components/Kit/Row';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { palette } from '@/lib/theme';

export function ImportedRowLine({ row, onPress }: { row: ImportedRow; onPress?: () => void }): ReactElement {
  const words = useMaskedWords();
  const incoming = row.direction === 'in';
  // A refund is a negative expense, so the sign to show comes from the direction alone.
  const size = row.amount.replace('-', '');
  return (
    <Row
      icon={incoming ? 'arrow-down' : 'arrow-up'}
      color={incoming ? palette.green : palette.orange}
      title={words.freeText(row.payee)}
      subtitle={`${incoming ? 'Into' : 'From'} ${row.accountName} · ${formatDay(row.date)}`}
      trailing={<Amount value={incoming ? size : `-${size}`} currency={row.currency} signed />}
      chevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
