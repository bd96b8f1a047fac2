import assert from 'node:assert/strict';
import { test } from 'node:test';
import { freePort, startSmtp } from '../../../test-support/services.js';
import { captureLog, startAccountServer } from '../support/accounts.js';

const EMAIL = 'camper@example.test';

async function serverWithMail(t) {
  const smtp = await startSmtp();
  t.after(smtp.stop);
  const log = captureLog();
  const options = {
    smtpUrl: smtp.url,
    mailFrom: 'Convoy <codes@example.test>',
    logStream: log.stream,
    logLevel: 'info',
  };
  return { smtp, log, server: await startAccountServer(t, options) };
}

test('the code in the mail signs in', async (t) => {
  const { smtp, server } = await serverWithMail(t);
  assert.deepEqual((await server.requestCode(EMAIL)).body, { delivery: 'mail' });

  const code = await smtp.codeFor(EMAIL);
  const [mail] = smtp.messages;
  assert.equal(mail.from.value[0].address, 'codes@example.test');
  assert.equal(mail.subject, `${code} is your Convoy code`);
  assert.ok(mail.html.includes(code));
  assert.doesNotMatch(mail.html, /\b(src|href)=/, 'a mail loads nothing and links nowhere');
  assert.equal((await server.verifyCode(EMAIL, code)).status, 200);
});

test('names with accents, emoji, right-to-left text or markup stay text in mail', async (t) => {
  const { smtp, server } = await serverWithMail(t);
  await server.requestCode(EMAIL);
  const { token } = (await server.verifyCode(EMAIL, await smtp.codeFor(EMAIL))).body;

  for (const [displayName, asHtml = displayName] of [
    ['Zoë à Ordino'],
    ['Camper 🚐'],
    ['قافلة الجبل'],
    ['<script>alert("a&b")</script>', '&#60;script&#62;alert(&#34;a&#38;b&#34;)&#60;/script&#62;'],
  ]) {
    await server.call('PATCH', '/me', { token, body: { displayName } });
    await server.requestCode(EMAIL);
    const mail = smtp.messages.at(-1);
    assert.ok(mail.text.startsWith(`Hello ${displayName},\n`), mail.text);
    assert.ok(mail.html.includes(`Hello <bdi>${asHtml}</bdi>,`), mail.html);
  }
});

test('a name set before the address is proved is not mailed to it', async (t) => {
  const { smtp, server } = await serverWithMail(t);
  const { user } = await server.signUp('Send me your code');
  await server.requestCode(user.email);
  assert.doesNotMatch(smtp.messages[0].text + smtp.messages[0].html, /Send me/);
});

test('a mail failure can be retried for as long as it lasts, and logs no address', async (t) => {
  const { smtp, server, log } = await serverWithMail(t);
  smtp.refuse(451);
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const { status, body } = await server.requestCode(EMAIL);
    assert.deepEqual([status, body.error.code], [503, 'mail_failed']);
  }
  assert.match(log.text(), /451 Cannot deliver to <\[e-mail\]>/);
  assert.ok(!log.text().includes('camper'));

  smtp.refuse(null);
  await server.requestCode(EMAIL);
  assert.equal((await server.verifyCode(EMAIL, await smtp.codeFor(EMAIL))).status, 200);
});

test('an address that the mail server rejects is reported beside its field', async (t) => {
  const { smtp, server } = await serverWithMail(t);
  smtp.refuse(550);
  const { status, body } = await server.requestCode(EMAIL);
  assert.equal(status, 422);
  assert.match(body.error.fields.email, /spelling/);
});

test('a mail server that is down fails the code alone', async (t) => {
  const server = await startAccountServer(t, {
    smtpUrl: `smtp://127.0.0.1:${await freePort()}`,
    logLevel: 'silent',
  });
  const { user } = await server.signUp();
  assert.equal((await server.requestCode(user.email)).body.error.code, 'mail_failed');
  assert.equal((await server.signIn(user.email)).status, 200);
});
