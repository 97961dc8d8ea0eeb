import { pageSchema } from '@family-office/core/schemas/common';
import { invitationSchema } from '@family-office/core/schemas/members';
import { route } from '@/lib/http/route';
import { pageOfList, pagingQuerySchema } from '@/lib/http/wholeList';
import { listInvitations } from '@/lib/members/invitations';

export const GET = route({
  summary: 'List the invitations that wait for the caller',
  role: 'user',
  query: pagingQuerySchema,
  response: pageSchema(invitationSchema),
  handler: async ({ db, user, query }) => pageOfList(await listInvitations(db, user), query),
});
