import { listQuerySchema, pageSchema } from '@family-office/core/schemas/common';
import { payeeRuleSchema } from '@family-office/core/schemas/importedRows';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { pageOfList } from '@/lib/http/wholeList';
import { listPayeeRules } from '@/lib/links/review/rules';

export const GET = route({
  summary: 'List the rules for payees',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  query: listQuerySchema,
  response: pageSchema(payeeRuleSchema),
  handler: async (context) => pageOfList(await listPayeeRules(context), context.query),
});
