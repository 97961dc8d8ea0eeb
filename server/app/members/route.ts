import { listQuerySchema, pageSchema } from '@family-office/core/schemas/common';
import { inviteMemberSchema, memberSchema } from '@family-office/core/schemas/members';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { pageOfList } from '@/lib/http/wholeList';
import { mailInvitation } from '@/lib/members/invitations';
import { inviteMember, listMembers } from '@/lib/members/members';

export const GET = route({
  summary: 'List the members and open invitations',
  role: 'owner',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: listQuerySchema,
  response: pageSchema(memberSchema),
  handler: async ({ db, portfolioId, query }) => pageOfList(await listMembers(db, portfolioId), query),
});

export const POST = route({
  summary: 'Invite someone by e-mail',
  role: 'owner',
  portfolio: portfolioIn('body'),
  duringImports: true,
  body: inviteMemberSchema,
  response: memberSchema,
  async handler({ db, user, body, afterCommit }) {
    const member = await inviteMember(db, body);
    afterCommit(() => mailInvitation(user, member));
    return member;
  },
});
