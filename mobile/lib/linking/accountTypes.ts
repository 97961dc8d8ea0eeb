import type { AccountType } from '@family-office/core/schemas/accounts';
import type { Appearance } from '@/lib/appearance';
import { palette } from '@/lib/theme';

export const accountTypeAppearance: Record<AccountType, Appearance> = {
  bank: { label: 'Bank', icon: 'wallet', color: palette.blue },
  card: { label: 'Credit card', icon: 'card', color: palette.pink },
  loan: { label: 'Loan', icon: 'home', color: palette.orange },
  brokerage: { label: 'Brokerage', icon: 'trending-up', color: palette.violet },
};
