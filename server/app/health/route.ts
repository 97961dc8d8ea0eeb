import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { route } from '@/lib/http/route';

export const GET = route({
  summary: 'Whether the server and its database are ready',
  role: 'anyone',
  response: z.object({ status: z.literal('ok') }),
  async handler({ db }) {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  },
});
