import { Hono } from 'hono';
import { auth } from 'hono/utils/basic-auth';
import { answerAsked } from './answers';
import { findUser } from './bank/users';
import type { Grants } from './grants';

const REFUSALS = {
  402: { code: 'gen.', msg: 'Payment required.' },
  403: { code: 'gen.auth', msg: 'This access is no longer valid. Sign in again for a new token.' },
  400: { code: 'gen.api', msg: 'start-date and end-date must be Unix seconds.' },
  503: { code: 'gen.', msg: 'The sandbox is acting out an outage. Try again in a minute.' },
} as const;

/** SimpleFIN's endpoints for programs, in versions 1 and 2. */
export function protocolRoutes(grants: Grants, root: string, now: () => number): Hono {
  return new Hono()
    .get('/info', (context) => context.json({ versions: ['1', '2'] }))
    .post('/claim/:code', (context) => {
      const grant = grants.claim(context.req.param('code'));
      if (!grant) return context.text('Unknown or already claimed', 403);
      return context.text(root.replace('://', `://${grant.id}:${grant.secret}@`));
    })
    .get('/accounts', (context) => {
      const query = context.req.query();
      const version = query.version === '2' ? 2 : 1;
      const refuse = (status: keyof typeof REFUSALS): Response => {
        const problem = REFUSALS[status];
        const errors = version === 2 ? { errlist: [problem], connections: [] } : { errors: [problem.msg] };
        return context.json({ ...errors, accounts: [] }, status);
      };

      const credentials = auth(context.req.raw);
      const grant = credentials && grants.find(credentials.username, credentials.password);
      const user = grant && findUser(grant.username);
      if (!grant || !user) return refuse(403);

      const span = {
        start: Number(query['start-date'] ?? 0),
        end: Number(query['end-date'] ?? Number.MAX_SAFE_INTEGER),
      };
      if (!Number.isInteger(span.start) || !Number.isInteger(span.end)) return refuse(400);
      if (now() < grant.claimedAt + (user.outageMs ?? 0)) return refuse(503);

      grants.recordRequest(grant, span);
      const outcome = user.act(grant, now());
      if ('refusal' in outcome) return refuse(outcome.refusal);
      // Like the best-known server, any value of `pending` switches pending entries on, even 0.
      const asked = {
        version,
        span,
        accountIds: context.req.queries('account'),
        pending: 'pending' in query,
      };
      return context.json(answerAsked(outcome, asked));
    });
}
