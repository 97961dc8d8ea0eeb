import { idParamsSchema } from '@family-office/core/schemas/common';
import { payeeRules } from '@/db/schema/links';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { deletePayeeRule } from '@/lib/links/review/rules';

export const DELETE = route({
  summary: 'Delete a payee’s rule; its transactions are worked out again',
  role: 'editor',
  portfolio: portfolioOfRow('Rule', payeeRules),
  params: idParamsSchema,
  ownTransactions: true,
  handler: (context) => deletePayeeRule(context, context.params.id),
});
