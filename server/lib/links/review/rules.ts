import type { PayeeChoice } from '@family-office/core/linking/model';
import { payeeKey, payeeOf } from '@family-office/core/linking/text';
import type { PayeeRule } from '@family-office/core/schemas/importedRows';
import type { RenameLabel } from '@family-office/core/schemas/labels';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { payeeRules } from '@/db/schema/links';
import { invalidField } from '@/lib/http/errors';
import type { Scope } from '@/lib/ledger/scope';
import { changeAndReconcile } from '../ledger/reconcile';
import { targetNamer } from './targets';

export async function listPayeeRules({ db, portfolioId }: Scope): Promise<PayeeRule[]> {
  const rules = await db
    .select()
    .from(payeeRules)
    .where(eq(payeeRules.portfolioId, portfolioId))
    .orderBy(payeeRules.payeeKey);
  const named = await targetNamer(
    db,
    rules.map(({ transfer }) => transfer),
  );
  return rules.map(({ id, payee, category, transfer }) => ({
    id,
    payee,
    category,
    transfer: named(transfer),
  }));
}

export async function storePayeeRule(
  tx: Db,
  portfolioId: string,
  entry: { payee: string; description: string },
  choice: Partial<PayeeChoice>,
): Promise<void> {
  const key = payeeKey(entry);
  if (!key) throw invalidField('always', 'This transaction names no payee.');
  const payee = payeeOf(entry);
  const [rule] = await tx
    .insert(payeeRules)
    .values({ portfolioId, payeeKey: key, payee, ...choice })
    .onConflictDoUpdate({ target: [payeeRules.portfolioId, payeeRules.payeeKey], set: { payee, ...choice } })
    .returning();
  if (rule && !rule.category && !rule.transfer) await tx.delete(payeeRules).where(eq(payeeRules.id, rule.id));
}

export async function deletePayeeRule(scope: Scope, id: string): Promise<void> {
  await changeAndReconcile(scope, (tx) => tx.delete(payeeRules).where(eq(payeeRules.id, id)));
}

export async function renameInPayeeRules(tx: Db, { portfolioId, from, to }: RenameLabel): Promise<void> {
  await tx
    .update(payeeRules)
    .set({ category: to })
    .where(and(eq(payeeRules.portfolioId, portfolioId), eq(payeeRules.category, from)));
}
