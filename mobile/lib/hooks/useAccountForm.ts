import {
  accountDraftSchema,
  type AccountBody,
  type AccountDraft,
} from '@family-office/core/entry/simpleDrafts';
import type { Account } from '@family-office/core/schemas/accounts';
import type { FormController } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { openData } from '@/lib/ledger/routes';
import { useLabelEdit, type LabelEdit } from './useLabels';
import { usePortfolio } from './usePortfolio';
import { useRecords } from './useRecords';
import { useSaveRecord } from './useSaveRecord';

const NEW_ACCOUNT: Partial<Account> = {
  source: 'manual',
  externalId: null,
  linkId: null,
  linkStatus: null,
  lastSyncedAt: null,
  type: null,
  balanceDate: null,
  holdingCount: 0,
  hasCash: false,
};

interface AccountForm extends FormController<AccountDraft, AccountBody> {
  institutions: string[];
  advisor: LabelEdit;
}

export function useAccountForm(account?: Account): AccountForm {
  const { baseCurrency } = usePortfolio();
  const { id, save } = useSaveRecord('accounts', account);
  const advisor = useLabelEdit('advisor', account?.advisor);
  const institutions = new Set(useRecords('accounts').rows.flatMap(({ institution }) => institution || []));
  const form = useSchemaForm(accountDraftSchema, {
    name: account?.name ?? '',
    institution: account?.institution ?? '',
    currency: account?.currency ?? baseCurrency,
    advisor: account?.advisor ?? '',
  });

  return {
    form,
    advisor,
    institutions: [...institutions],
    onSave: (body) =>
      advisor.save(body.advisor, (label) =>
        save({
          label: `Account “${body.name}”`,
          body: { ...body, advisor: label },
          derived: account ? {} : NEW_ACCOUNT,
        }),
      ),
    // A new account's page leads on to its first holding.
    onSaved: account ? undefined : () => openData('account', { id }, 'replace'),
  };
}
