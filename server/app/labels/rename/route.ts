import { renamedLabelSchema, renameLabelSchema } from '@family-office/core/schemas/labels';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { renameLabel } from '@/lib/labels/rename';

export const POST = route({
  summary: "Rename an advisor, strategy or category, in the data and in every member's views",
  role: 'editor',
  portfolio: portfolioIn('body'),
  body: renameLabelSchema,
  response: renamedLabelSchema,
  status: 200,
  handler: ({ db, body }) => renameLabel(db, body),
});
