import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { findUser, PASSWORD, type SandboxUser } from '../bank/users';
import type { Grants } from '../grants';
import { HANDOFF_SCRIPT, STYLESHEET } from './assets';
import { cancelledPage, consentPage, signInPage, tokenPage } from './templates';

const POLICY =
  "default-src 'none'; style-src 'self'; script-src 'self'; form-action 'self'; frame-ancestors 'none'";

const MAX_FORM_BYTES = 4096;

// Hono's bodyLimit fails on a chunked body unless Node's own Request is replaced.
async function readForm(context: Context): Promise<URLSearchParams> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of context.req.raw.body ?? []) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_FORM_BYTES) throw new HTTPException(413, { message: 'Request too large' });
  }
  return new URLSearchParams(bytes.toString());
}

async function signedInUser(context: Context): Promise<SandboxUser | undefined> {
  const form = await readForm(context);
  return form.get('password') === PASSWORD
    ? findUser((form.get('username') ?? '').trim().toLowerCase())
    : undefined;
}

/** The pages for people. Every link is relative, so they also work under a path of the main server. */
export function pageRoutes(grants: Grants, root: string): Hono {
  return new Hono()
    .use(async (context, next) => {
      context.header('Content-Security-Policy', POLICY);
      context.header('Cache-Control', 'no-store');
      await next();
    })
    .get('/style.css', (context) => context.body(STYLESHEET, 200, { 'Content-Type': 'text/css' }))
    .get('/handoff.js', (context) => context.body(HANDOFF_SCRIPT, 200, { 'Content-Type': 'text/javascript' }))
    .get('/create', (context) => context.html(signInPage({ refused: false })))
    .post('/create', async (context) => {
      const user = await signedInUser(context);
      if (!user) return context.html(signInPage({ refused: true }));
      grants.recordSignIn(user.username);
      return context.html(consentPage(user));
    })
    .post('/consent', async (context) => {
      const user = await signedInUser(context);
      if (!user) return context.html(signInPage({ refused: true }), 403);
      return context.html(tokenPage(btoa(`${root}/claim/${grants.issueSetupCode(user.username)}`)));
    })
    .get('/cancelled', (context) => context.html(cancelledPage()));
}
