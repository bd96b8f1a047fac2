import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDrivers, bodyOf, HOME, outcomeOf } from '../support/drivers.js';
import { startTestServer } from '../support/server.js';

test('ended trips count toward an account’s share of the disk, and a full account can still join', async (t) => {
  const [hoarder, friend] = await addDrivers(await startTestServer(t, { accountQuotaMb: 1 }), 2);
  const stops = Array.from({ length: 24 }, (_, index) => ({ label: `Stop ${index}`, ...HOME }));
  const create = () => hoarder.call('POST', '/trips', { name: 'Tour', vehicleId: hoarder.vehicleId, stops });

  for (let count = 0; count < 20; count += 1) bodyOf(await hoarder.on(bodyOf(await create()), 'end'));

  assert.equal(outcomeOf(await create()), '409 quota_reached');
  bodyOf(await hoarder.join(await friend.plan()));
});
