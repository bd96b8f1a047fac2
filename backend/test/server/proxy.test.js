import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { until } from '../../../simulator/test/support/until.js';
import { freePort, needsProxy, startProxy } from '../../../test-support/services.js';
import { convoyOf, joinedPhone } from '../support/phone.js';

const deadNode = async () => `http://127.0.0.1:${await freePort()}`;

async function startNumberedNode(t, number) {
  const node = http.createServer((request, response) => response.end(`${number}`)).listen(0, '127.0.0.1');
  t.after(() => node.close());
  await once(node, 'listening');
  return `http://127.0.0.1:${node.address().port}`;
}

describe('the proxy of deploy/Caddyfile', { skip: needsProxy() }, () => {
  test('takes every phone to the node that is left, however busy that is', async (t) => {
    const { server, drivers, trip } = await convoyOf(t, 4);
    const proxy = await startProxy([await deadNode(), server.url, await deadNode()]);
    t.after(proxy.stop);

    // Three hashes, which cannot all be counted on to pick the live node, and a client that names no trip.
    const optionsOf = ({ id }) => (id === drivers[0].id ? {} : { query: { trip: id } });
    const phones = [];
    for (const driver of drivers)
      phones.push(await joinedPhone(t, { ...driver, server: proxy }, trip, optionsOf(driver)));

    phones[0].press();
    phones[0].say('anyone there');
    assert.equal(String(await phones[3].hears('talk:audio')), 'anyone there');
  });

  test('takes the sockets of one trip to one node, and spreads the trips', async (t) => {
    const nodes = await Promise.all([0, 1, 2].map((index) => startNumberedNode(t, index)));
    const proxy = await startProxy(nodes);
    t.after(proxy.stop);
    const nodeFor = async (trip) => (await fetch(`${proxy.url}/socket.io/?trip=${trip}&EIO=4`)).text();

    const used = new Set();
    for (const trip of fc.sample(fc.noBias(fc.uuid()), { seed: 20, numRuns: 60 })) {
      const answers = await Promise.all([trip, trip, trip].map(nodeFor));
      assert.equal(new Set(answers).size, 1);
      used.add(answers[0]);
    }
    assert.equal(used.size, 3);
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
