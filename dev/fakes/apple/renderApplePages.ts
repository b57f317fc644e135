import { html, raw } from 'hono/html';

import { APPLE_TEST_USER } from './appleTestUser';

const STYLESHEET = `
*{box-sizing:border-box;margin:0}
body{min-height:100dvh;display:grid;place-items:center;padding:20px;background:#F2F2F7;color:#111827;font:16px/1.5 system-ui,sans-serif}
main{width:100%;max-width:400px}
form{display:grid;gap:12px;padding:24px;border-radius:24px;background:#FFF}
header{padding:12px 16px;border-radius:14px;background:#FEF3C7;color:#92400E;font-size:14px}
h1{font-size:16px}
label{font-size:13px;font-weight:600}
input,button{width:100%;min-height:48px;padding:0 14px;border:0;border-radius:12px;background:#EFF0F3;font:16px system-ui,sans-serif}
button{font-weight:600;cursor:pointer}
button:first-of-type{background:#000;color:#FFF}`;

function renderDocument(body: ReturnType<typeof html>) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>Test Apple sign-in</title>
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
}

export function renderAuthorizePage() {
  const { sub, email, firstName, lastName } = APPLE_TEST_USER;
  return renderDocument(
    html`<form method="post">
      <header>
        <h1>Test Apple sign-in</h1>
        <p>Apple is not contacted. Clear both names to sign in as a returning user.</p>
      </header>
      <label>User ID <input name="sub" value="${sub}" required /></label>
      <label>Email <input name="email" value="${email}" type="email" /></label>
      <label>First name <input name="firstName" value="${firstName}" /></label>
      <label>Last name <input name="lastName" value="${lastName}" /></label>
      <button name="decision" value="authorize">Authorize</button>
      <button name="decision" value="cancel">Cancel</button>
      <button name="decision" value="invalid-token">Send an invalid token</button>
    </form>`,
  );
}

/** Submits `fields` to `redirectUri` from this origin, as `response_mode=form_post` does. */
export function renderCallbackPage(redirectUri: string, fields: Record<string, string>) {
  const inputs = Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return renderDocument(
    html`<form method="post" action="${redirectUri}">
        ${inputs}
        <button>Return to Madang</button>
      </form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
