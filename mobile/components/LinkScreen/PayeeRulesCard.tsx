import type { PayeeRule } from '@family-office/core/schemas/importedRows';
import type { ReactElement } from 'react';
import { Card } from '@/components/Kit/Card';
import { useConfirm } from '@/components/Kit/Confirm';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { reportFailure } from '@/lib/api/reportFailure';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { useDeletePayeeRuleMutation, useGetPayeeRulesQuery } from '@/store/endpoints/importedRows';

function effectOf({ transfer, category }: PayeeRule): string {
  if (!transfer) return `Category: ${category}`;
  return `Transfer: ${transfer.holdingName ?? transfer.accountName ?? 'an account that was deleted'}`;
}

export function PayeeRulesCard(): ReactElement | null {
  const { currentData: page } = useGetPayeeRulesQuery(usePortfolio().id);
  const [deleteRule] = useDeletePayeeRuleMutation();
  const canChange = useCanChangeLinks();
  const confirm = useConfirm();
  const words = useMaskedWords();
  if (!page?.items.length) return null;

  async function remove({ id, payee }: PayeeRule): Promise<void> {
    const confirmed = await confirm({
      title: `Remove the rule for ${words.freeText(payee)}?`,
      message:
        'The rows that it changed go back to how they were imported. Rows that you corrected one by one stay.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) await reportFailure(deleteRule(id));
  }

  return (
    <Card title="Always for these payees">
      {page.items.map((rule) => (
        <Row
          key={rule.id}
          title={words.freeText(rule.payee)}
          subtitle={effectOf(rule)}
          accessory={
            canChange && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={`Remove the rule for ${words.freeText(rule.payee)}`}
                onPress={() => remove(rule)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}
