/** Tells the app how the flow ended. In a browser only an opener on this very origin hears it. */
export const HANDOFF_SCRIPT = `
const ending = document.querySelector('[data-outcome]');
if (ending) {
  const message = JSON.stringify({ outcome: ending.dataset.outcome, setupToken: ending.dataset.token });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else if (window.opener) window.opener.postMessage(message, location.origin);
}
`;

export const STYLESHEET = `
:root {
  color-scheme: dark;
  --page: #0b0d14; --card: #141826; --text: #f4f6ff; --muted: #f4f6ff9e; --line: #f4f6ff29;
  --accent: #7c5cff; --accent-text: #9f86ff; --warning: #ffb020; --loss: #ff5c7a;
}
* { box-sizing: border-box; }
body { max-width: 460px; margin: auto; padding: 16px; background: var(--page); color: var(--text);
  font: 16px/1.5 Inter, system-ui, sans-serif; }
header { display: flex; align-items: center; gap: 10px; font-weight: 500; white-space: nowrap; }
.mark { display: grid; place-items: center; flex: none; width: 36px; height: 36px; border-radius: 50%;
  background: var(--accent); }
.tag { margin-left: auto; padding: 3px 10px; border: 1px solid var(--line); border-radius: 20px;
  color: var(--warning); font-size: 12px; }
h1 { margin: 24px 0 12px; font-size: 26px; font-weight: 500; }
p, dd { color: var(--muted); }
.card { display: block; margin: 12px 0; padding: 16px; border: 1px solid var(--line); border-radius: 22px;
  background: var(--card); }
details.card { padding: 4px 16px; }
summary { padding: 10px 0; cursor: pointer; }
dd { margin: 0 0 10px; font-size: 14px; }
ul { margin: 8px 0; padding-left: 20px; }
code, output { color: var(--accent-text); font-family: ui-monospace, monospace; }
output { overflow-wrap: anywhere; -webkit-user-select: all; user-select: all; }
label { display: block; margin: 18px 0; color: var(--muted); font-size: 12px; letter-spacing: 0.06em;
  text-transform: uppercase; }
input { display: block; width: 100%; height: 44px; padding: 0; border: 0; border-bottom: 1px solid var(--muted);
  border-radius: 0; outline: 0; background: none; color: var(--text); font: inherit; font-size: 18px; }
input:focus { border-bottom: 2px solid var(--accent-text); }
button, .button { display: grid; place-items: center; width: 100%; min-height: 50px; margin-top: 8px; border: 0;
  border-radius: 16px; background: var(--accent); color: var(--text); font: inherit; font-weight: 500;
  text-decoration: none; cursor: pointer; }
button:active, .button:active { opacity: 0.7; }
.quiet { background: none; color: var(--accent-text); }
.error { color: var(--loss); }
`;
