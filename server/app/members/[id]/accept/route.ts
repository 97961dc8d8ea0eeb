import { idParamsSchema } from '@family-office/core/schemas/common';
import { portfolioSchema } from '@family-office/core/schemas/portfolios';
import { route } from '@/lib/http/route';
import { acceptInvitation } from '@/lib/members/invitations';

export const POST = route({
  summary: 'Accept an invitation',
  role: 'user',
  params: idParamsSchema,
  response: portfolioSchema,
  status: 200,
  handler: ({ db, user, params }) => acceptInvitation(db, user, params.id),
});
