import { html } from 'hono/html';
import { DEFAULT_USERNAME, PASSWORD, USERS, type SandboxUser } from '../bank/users';

type Markup = ReturnType<typeof html>;

const CANCEL = html`<a class="button quiet" href="cancelled">Cancel</a>`;

function page(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sandbox Trust</title>
        <link rel="stylesheet" href="style.css" />
        <script src="handoff.js" defer></script>
      </head>
      <body>
        <header>
          <span class="mark" aria-hidden="true">S</span>Sandbox Trust<span class="tag">Made-up data</span>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function signInPage({ refused }: { refused: boolean }): Markup {
  return page(
    'Sign in',
    html`<p class="card">
        Use <code>${DEFAULT_USERNAME}</code> with the password <code>${PASSWORD}</code>. Never enter a real
        bank’s details here.
      </p>
      <form method="post" action="create">
        <label>Username <input name="username" autocapitalize="none" autocomplete="off" required /></label>
        <label>Password <input name="password" type="password" autocomplete="off" required /></label>
        ${refused && html`<p class="error" role="alert">That is not one of the test users, or the password is wrong.</p>`}
        <button>Sign in</button>
        ${CANCEL}
      </form>
      <details class="card">
        <summary>Other test users</summary>
        <dl>
          ${USERS.map(
            ({ username, story }) =>
              html`<dt><code>${username}</code></dt>
                <dd>${story}</dd>`,
          )}
        </dl>
      </details>`,
  );
}

export function consentPage({ username, story }: SandboxUser): Markup {
  return page(
    'Share your accounts?',
    html`<p>Signed in as <code>${username}</code>. ${story}.</p>
      <div class="card">
        The app will be able to read:
        <ul>
          <li>Account names and balances</li>
          <li>Holdings and their values</li>
          <li>Transactions</li>
        </ul>
        It cannot move money.
      </div>
      <form method="post" action="consent">
        <input type="hidden" name="username" value="${username}" />
        <input type="hidden" name="password" value="${PASSWORD}" />
        <button>Allow</button>
        ${CANCEL}
      </form>`,
  );
}

export function tokenPage(token: string): Markup {
  return page(
    'Access granted',
    html`<p>
        If the app has not carried on by itself, copy this token and paste it there. It works once, within an
        hour.
      </p>
      <output class="card" aria-label="Setup token" data-outcome="granted" data-token="${token}"
        >${token}</output
      >`,
  );
}

export function cancelledPage(): Markup {
  return page(
    'Nothing was shared',
    html`<p data-outcome="cancelled">You can close this page and go back to the app.</p>`,
  );
}
