import { formatDay } from '@family-office/core/format/dates';
import type { Licence } from '@family-office/core/schemas/me';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/Kit/States';

export function LicenceEnded({ licence, onCheck }: { licence: Licence; onCheck: () => void }): ReactElement {
  const { status, expiresOn } = licence;
  return (
    <EmptyState
      icon="key-outline"
      title={
        status === 'expired' && expiresOn
          ? `Your licence ended on ${formatDay(expiresOn, 'long')}`
          : 'Your licence is suspended'
      }
      message="Your portfolios are safe on the server, and have been cleared from this device. Ask whoever runs the server to renew the licence."
      action={{ label: 'Check again', onPress: onCheck }}
    />
  );
}
