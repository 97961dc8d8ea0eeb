import type { NamedTarget, TransferTarget } from '@family-office/core/schemas/importedRows';
import { eq } from 'drizzle-orm';
import { isAnyOf } from '@/db/bulk';
import type { Db } from '@/db/client';
import { accounts, holdings } from '@/db/schema/ledger';
import { feeds } from '@/db/schema/links';
import { invalidField } from '@/lib/http/errors';
import { type Scope, ownAccount, requireHoldingInAccount } from '@/lib/ledger/scope';
import { readWritten } from '../ledger/written';

/** Money reaches a linked account's balance, not a position: the link itself sees what is bought with it. */
export async function checkedTarget(
  scope: Scope,
  target: TransferTarget,
  ownAccountId: string | null,
): Promise<TransferTarget> {
  const { accountId } = target;
  await ownAccount(scope, accountId);
  await requireHoldingInAccount(scope, 'transfer.holdingId', target);
  const [feed] = await scope.db.select().from(feeds).where(eq(feeds.accountId, accountId));
  const isLinked = feed && (target.holdingId ?? '') in (await readWritten(scope.db, feed.id)).holdings;
  const holdingId = isLinked ? null : target.holdingId;
  if (accountId === ownAccountId && !holdingId)
    throw invalidField('transfer.accountId', 'Choose another account or holding for the other side.');
  return { accountId, holdingId };
}

export async function targetNamer(
  db: Db,
  targets: (TransferTarget | null)[],
): Promise<(target: TransferTarget | null) => NamedTarget | null> {
  const ids = targets.flatMap((target) => [target?.accountId ?? [], target?.holdingId ?? []].flat());
  const named = [
    ...(await db
      .select({ id: accounts.id, name: accounts.name })
      .from(accounts)
      .where(isAnyOf(accounts.id, ids))),
    ...(await db
      .select({ id: holdings.id, name: holdings.name })
      .from(holdings)
      .where(isAnyOf(holdings.id, ids))),
  ];
  const nameOf = (id: string | null): string | null => named.find((each) => each.id === id)?.name ?? null;
  return (target) =>
    target && { ...target, accountName: nameOf(target.accountId), holdingName: nameOf(target.holdingId) };
}
