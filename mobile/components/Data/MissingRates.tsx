import type { Warning } from '@family-office/core/schemas/warnings';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { openData } from '@/lib/ledger/routes';

export function MissingRates({ warnings }: { warnings: Warning[] }): ReactElement {
  const { canEdit } = usePortfolio();
  return (
    <>
      {warnings.map(({ base, quote, date, message }) => (
        <Banner
          key={base}
          title={`${base} is left out`}
          message={message}
          action={
            canEdit
              ? { label: 'Add rate', onPress: () => openData('rate', { base, quote, date }) }
              : undefined
          }
        />
      ))}
    </>
  );
}
