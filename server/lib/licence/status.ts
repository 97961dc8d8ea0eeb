import type { Day } from '@family-office/core/calendar/days';
import { LICENCE_ERROR_CODE, type Licence } from '@family-office/core/schemas/me';
import { ApiError } from '@/lib/http/errors';

interface LicenceColumns {
  licenceSuspended: boolean;
  licenceExpiresOn: Day | null;
}

export function licenceOn(
  today: Day,
  { licenceSuspended, licenceExpiresOn: expiresOn }: LicenceColumns,
): Licence {
  if (licenceSuspended) return { status: 'suspended', expiresOn };
  return { status: expiresOn !== null && expiresOn < today ? 'expired' : 'active', expiresOn };
}

export function assertLicenceActive({ status, expiresOn }: Licence): void {
  if (status === 'active') return;
  const reason =
    status === 'suspended' ? 'Your licence is suspended.' : `Your licence ended on ${expiresOn}.`;
  throw new ApiError(
    403,
    LICENCE_ERROR_CODE,
    `${reason} Your data is kept. Ask whoever runs this server to restore it.`,
  );
}
