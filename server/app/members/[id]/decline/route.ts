import { idParamsSchema } from '@family-office/core/schemas/common';
import { route } from '@/lib/http/route';
import { declineInvitation } from '@/lib/members/invitations';

export const POST = route({
  summary: 'Decline an invitation',
  role: 'user',
  params: idParamsSchema,
  handler: ({ db, user, params }) => declineInvitation(db, user, params.id),
});
