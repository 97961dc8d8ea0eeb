import { idParamsSchema } from '@family-office/core/schemas/common';
import { importProgressSchema } from '@family-office/core/schemas/imports';
import { route } from '@/lib/http/route';
import { readProgress } from '@/lib/imports/progress';

export const GET = route({
  summary: "How far the caller's running import has got",
  role: 'user',
  params: idParamsSchema,
  response: importProgressSchema,
  handler: ({ user, params }) => readProgress(user.id, params.id),
});
