import { updateMeSchema, userSchema } from '@family-office/core/schemas/me';
import { route } from '@/lib/http/route';
import { readUser, updateUser } from '@/lib/users/users';

export const GET = route({
  summary: 'Read the signed-in user and their licence',
  role: 'user',
  withoutLicence: true,
  response: userSchema,
  handler: ({ db, user }) => readUser(db, user.id),
});

export const PUT = route({
  summary: "Change the signed-in user's settings",
  role: 'user',
  withoutLicence: true,
  body: updateMeSchema,
  response: userSchema,
  handler: ({ db, user, body }) => updateUser(db, user.id, body),
});
