import { idParamsSchema } from '@family-office/core/schemas/common';
import { memberSchema, updateMemberSchema } from '@family-office/core/schemas/members';
import { memberships } from '@/db/schema/identity';
import { portfolioOfRow } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { changeRole, removeMember } from '@/lib/members/members';

const portfolio = portfolioOfRow('Member', memberships);

export const PUT = route({
  summary: "Change a member's role",
  role: 'owner',
  portfolio,
  params: idParamsSchema,
  body: updateMemberSchema,
  response: memberSchema,
  handler: ({ db, params, body }) => changeRole(db, params.id, body),
});

export const DELETE = route({
  summary: 'Remove a member, or withdraw an invitation',
  role: 'owner',
  portfolio,
  params: idParamsSchema,
  handler: ({ db, params }) => removeMember(db, params.id),
});
