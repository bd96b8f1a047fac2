import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { until } from '../../../simulator/test/support/until.js';
import { freePort, needsProxy, startProxy } from '../../../test-support/services.js';
import { convoyOf, joinedPhone } from '../support/phone.js';

const deadNode = async () => `http://127.0.0.1:${await freePort()}`;

describe('the proxy of deploy/Caddyfile', { skip: needsProxy() }, () => {
  test('takes every phone to the node that is left, however busy that is', async (t) => {
    const { server, drivers, trip } = await convoyOf(t, 4);
    const proxy = await startProxy([await deadNode(), server.url, await deadNode()]);
    t.after(proxy.stop);

    const phones = [];
    for (const driver of drivers) phones.push(await joinedPhone(t, { ...driver, server: proxy }, trip));

    phones[0].press();
    phones[0].say('anyone there');
    assert.equal(String(await phones[3].hears('talk:audio')), 'anyone there');
  });

  test('logs a failed request without its address', async (t) => {
    const proxy = await startProxy([await deadNode()]);
    t.after(proxy.stop);

    const { status } = await fetch(`${proxy.url}/join/K7M2QX`);

    assert.equal(status, 502);
    await until(() => proxy.log().includes('"status":502'));
    assert.doesNotMatch(proxy.log(), /K7M2QX/);
  });
});
