import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inviteCodeFrom } from '@convoy/core/trip/invite-code';
import fc from 'fast-check';
import { appInviteLink, inviteLink, inviteMessage, parseInviteLink } from '../../src/trips/invite-link.js';

const SERVER = 'https://convoy.example.test';

for (const [text, serverUrl] of [
  [`${SERVER}/join/K7M2QX`, SERVER],
  ['HTTPS://Convoy.Example.Test:443/JOIN/k7m-2qx/', SERVER],
  [`${SERVER}/join/K7M%202QX?from=chat#top`, SERVER],
  [`Join Sunday run: ${SERVER}/join/K7M2QX.`, SERVER],
  ['http://192.168.1.20:8000/join/K7M2QX', 'http://192.168.1.20:8000'],
  [`convoy://join/K7M2QX?a=1&server=${encodeURIComponent(SERVER)}`, SERVER],
  ['convoy://join/K7M2QX', null],
  ['convoy:///join/K7M2QX', null],
]) {
  test(`reads ${text}`, () => assert.deepEqual(parseInviteLink(text), { code: 'K7M2QX', serverUrl }));
}

for (const text of [
  '',
  'K7M2QX',
  `${SERVER}/`,
  `${SERVER}/join/K7M2Q`,
  `${SERVER}/join/K7M2QXX`,
  `${SERVER}/join/%E0%A4%A`,
  `${SERVER}@other.example.test/join/K7M2QX`,
  'convoy://join/K7M2QX?server=ftp%3A%2F%2Fexample.test',
]) {
  test(`finds no invite in "${text}"`, () => assert.equal(parseInviteLink(text), null));
}

test('every link that is made can be read back', () => {
  const codes = fc.uint8Array({ minLength: 6, maxLength: 6 }).map(inviteCodeFrom);
  const servers = fc.domain().map((domain) => `https://${domain}`);
  fc.assert(
    fc.property(codes, servers, (code, serverUrl) => {
      assert.deepEqual(parseInviteLink(inviteLink(serverUrl, code)), { code, serverUrl });
      assert.deepEqual(parseInviteLink(appInviteLink(serverUrl, code)), { code, serverUrl });
    }),
    { seed: 7 },
  );
});

test('the shared message names the trip, and a name that looks like a link is not followed', () => {
  const name = 'https://other.example.test/join/AAAAAA';
  const message = inviteMessage(SERVER, { name, inviteCode: 'K7M2QX' });
  assert.ok(message.includes(name));
  assert.deepEqual(parseInviteLink(message), { code: 'K7M2QX', serverUrl: SERVER });
});
