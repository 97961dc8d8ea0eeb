import { formatCents, parseCents } from '@family-office/core/money/decimal';
import type { Transaction, TransactionKind } from '@family-office/core/schemas/transactions';
import type { IconName } from '@/components/Kit/Icon';
import { palette } from '@/lib/theme';

export const kindAppearance: Record<TransactionKind, { label: string; icon: IconName; color: string }> = {
  income: { label: 'Income', icon: 'download', color: palette.amber },
  expense: { label: 'Expense', icon: 'receipt', color: palette.pink },
  contribution: { label: 'Contribution', icon: 'arrow-down', color: palette.violet },
  withdrawal: { label: 'Withdrawal', icon: 'arrow-up', color: palette.slate },
  buy: { label: 'Buy', icon: 'add', color: palette.blue },
  sell: { label: 'Sell', icon: 'remove', color: palette.orange },
};

/** The amount as it changes its account. A trade stays within the account, so it has no sign. */
export function signedAmount({ kind, amount }: Pick<Transaction, 'kind' | 'amount'>): string {
  return kind === 'expense' || kind === 'withdrawal' ? formatCents(-parseCents(amount)) : amount;
}
