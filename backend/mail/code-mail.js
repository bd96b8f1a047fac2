import { CODE_LIFETIME_MINUTES } from '@convoy/core/schemas/account';

const escapeHtml = (value) => value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const HOW_TO_USE = `Type it into Convoy. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const WARNING =
  'Whoever has this code can sign in as you and see your convoy, so give it to nobody. ' +
  'If you did not ask for it, you can ignore this mail.';

export function codeMail({ code, name }) {
  const greeting = (shownName) => (name ? `Hello ${shownName},` : 'Hello,');
  return {
    subject: `${code} is your Convoy code`,
    text: [greeting(name), `Your code is ${code}`, HOW_TO_USE, WARNING].join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Your Convoy code</title></head>
<body style="margin:0;padding:24px 12px;background:#f7f2e8;font:16px/1.5 Helvetica,Arial,sans-serif;color:#1b2540">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px">
<tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;background:#1e3e7b;color:#ffec80;font:bold 28px Georgia,serif">Convoy</td></tr>
<tr><td style="padding:12px 28px;border-radius:0 0 20px 20px;background:#ffffff">
<p>${greeting(`<bdi>${escapeHtml(name ?? '')}</bdi>`)}</p>
<p>Your code is</p>
<p style="margin:0;padding:14px;border-radius:14px;background:#ffec80;color:#1e3e7b;font-size:34px;font-weight:bold;letter-spacing:8px;text-align:center">${code}</p>
<p>${HOW_TO_USE}</p>
<p style="font-size:14px;color:#555e73">${WARNING}</p>
</td></tr>
</table>
</body>
</html>`,
  };
}
