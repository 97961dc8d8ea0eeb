import type { Day } from '@family-office/core/calendar/days';
import { eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { users } from '@/db/schema/identity';
import { toUser } from '@/lib/users/users';

export interface LicenceChange {
  email: string;
  licenceSuspended?: boolean;
  licenceExpiresOn?: Day | null;
}

/** Applies what is given, and describes the licence as it then stands. */
export async function changeLicence(db: Db, change: LicenceChange): Promise<string> {
  const [row] = await db.update(users).set(change).where(eq(users.email, change.email)).returning();
  if (!row) throw new Error(`No user has the address ${change.email}.`);
  const { status, expiresOn } = toUser(row).licence;
  return `${change.email}: ${status}, ${expiresOn ? `last day ${expiresOn}` : 'no end date'}`;
}
