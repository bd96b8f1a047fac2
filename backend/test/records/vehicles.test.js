import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_LEGS } from '@convoy/core/schemas/drive';
import { MAX_VEHICLES } from '@convoy/core/schemas/vehicle';
import { addDriver, bodyOf, outcomeOf } from '../support/drivers.js';
import { withQuickSignUp } from '../support/scene.js';
import { startTestServer } from '../support/server.js';

const CAMPER = { name: 'Camper', fuelType: 'petrol', capacity: 70 };
const day = (number) => new Date(Date.UTC(2026, 5, number)).toISOString();

test('vehicles and their fuel logs', async (t) => {
  const server = withQuickSignUp(await startTestServer(t, { rateLimits: false }));

  async function owner() {
    const driver = await addDriver(server, 'Red van');
    const path = `/vehicles/${driver.vehicleId}`;
    return {
      ...driver,
      path,
      vehicle: async () => bodyOf(await driver.call('GET', path)),
      refuel: (fields) =>
        driver.call('POST', `${path}/refuels`, { at: day(1), amount: 35, full: true, ...fields }),
      refuels: async () => bodyOf(await driver.call('GET', `${path}/refuels`)).refuels,
    };
  }

  await t.test('a new vehicle is full and has learned nothing', async () => {
    const van = await owner();
    const { createdAt, ...vehicle } = await van.vehicle();
    assert.deepEqual(vehicle, {
      id: van.vehicleId,
      ownerId: van.id,
      name: 'Van',
      fuelType: 'diesel',
      capacity: 60,
      seedConsumption: null,
      learnedConsumption: null,
      sampleCount: 0,
      consumption: 8,
      currentLevel: 60,
      rangeKm: 750,
      deletedAt: null,
    });
  });

  await t.test('a refuel with a date and no time falls on that day from Hawaii to New Zealand', async () => {
    const van = await owner();
    const { at } = bodyOf(await van.refuel({ at: '2026-01-15' }));
    for (const timeZone of ['Pacific/Honolulu', 'America/New_York', 'UTC', 'Pacific/Auckland'])
      assert.equal(new Date(at).toLocaleDateString('sv', { timeZone }), '2026-01-15', timeZone);

    const today = new Date().toISOString().slice(0, 10);
    const latest = bodyOf(await van.refuel({ at: today }));
    assert.ok(latest.at.startsWith(today) && Date.parse(latest.at) <= Date.now());
  });

  await t.test('consumption is learned from refuels entered out of order, and follows edits', async () => {
    const van = await owner();
    const last = bodyOf(await van.refuel({ at: day(9), amount: 25, odometerKm: 1500 }));
    const partial = bodyOf(await van.refuel({ at: '2026-06-05T12:00:00+02:00', amount: 10, full: false }));
    await van.refuel({ at: '2026-06-01', odometerKm: 1000, price: 61.2 });
    assert.equal((await van.vehicle()).learnedConsumption, 7);
    assert.deepEqual(
      (await van.refuels()).map(({ at }) => at),
      [day(9), '2026-06-05T10:00:00.000Z', '2026-06-01T10:00:00.000Z'],
    );

    const edited = bodyOf(await van.call('PATCH', `${van.path}/refuels/${last.id}`, { amount: 30 }));
    assert.deepEqual([edited.odometerKm, edited.sample], [1500, { value: 8, rejected: null }]);
    await van.call('DELETE', `${van.path}/refuels/${partial.id}`);
    assert.equal((await van.vehicle()).learnedConsumption, 6);
  });

  await t.test('creating again with the same id changes nothing, even all at once', async () => {
    const van = await owner();
    const [id, refuelId] = [randomUUID(), randomUUID()];
    const created = await Promise.all([1, 2, 3].map(() => van.call('POST', '/vehicles', { id, ...CAMPER })));
    const again = await van.call('POST', '/vehicles', { id, ...CAMPER, name: 'Other' });
    for (const answer of created) assert.deepEqual(answer, again);
    assert.equal(bodyOf(await van.call('GET', '/vehicles')).vehicles.length, 2);

    await Promise.all([1, 2, 3].map(() => van.refuel({ id: refuelId })));
    assert.equal(bodyOf(await van.refuel({ id: refuelId, amount: 1 })).amount, 35);
    assert.equal((await van.refuels()).length, 1);
  });

  await t.test('what was deleted is not brought back by a repeated create', async () => {
    const van = await owner();
    const { id } = bodyOf(await van.refuel());
    await van.call('DELETE', `${van.path}/refuels/${id}`);
    assert.equal(outcomeOf(await van.refuel({ id })), '410 deleted');
    assert.deepEqual(await van.refuels(), []);

    assert.equal((await van.call('DELETE', van.path)).status, 204);
    assert.equal(
      outcomeOf(await van.call('POST', '/vehicles', { id: van.vehicleId, ...CAMPER })),
      '410 deleted',
    );
    assert.equal(outcomeOf(await van.call('GET', van.path)), '404 not_found');
    assert.equal(outcomeOf(await van.refuel()), '404 not_found');
  });

  await t.test('another user’s ids give nothing away and overwrite nothing', async () => {
    const [van, other] = [await owner(), await owner()];
    const { id } = bodyOf(await van.refuel());
    const twin = bodyOf(await other.call('POST', '/vehicles', { id: van.vehicleId, ...CAMPER }));
    assert.deepEqual([twin.id, twin.ownerId, twin.name], [van.vehicleId, other.id, 'Camper']);
    assert.deepEqual(bodyOf(await other.call('GET', `${van.path}/refuels`)).refuels, []);
    bodyOf(await other.call('POST', `${van.path}/refuels`, { id, at: day(2), amount: 5, full: false }));
    bodyOf(await other.call('PATCH', van.path, { name: 'Twin' }));

    const { inviteCode: code } = await van.plan();
    const { members } = bodyOf(await other.call('POST', '/trips/join', { code, vehicleId: twin.id }));
    assert.deepEqual(
      members.map(({ vehicleName }) => vehicleName),
      ['Van', 'Twin'],
    );

    bodyOf(await other.call('DELETE', van.path));
    assert.equal((await van.vehicle()).name, 'Van');
    assert.deepEqual(
      (await van.refuels()).map(({ amount }) => amount),
      [35],
    );
  });

  await t.test('a correction and a distance move the level', async () => {
    const van = await owner();
    await van.call('POST', `${van.path}/corrections`, { at: day(2), level: 30 });
    const legs = [[Date.parse(day(1)), Date.parse(day(3)), 200_000]];
    await van.call('PUT', `${van.path}/distances/${randomUUID()}`, { legs });
    assert.equal((await van.vehicle()).currentLevel, 22);
  });

  await t.test('a bad field is refused by name', async () => {
    const van = await owner();
    const refused = ({ status, body }) => [status, ...Object.keys(body.error.fields)];
    for (const fault of [
      { name: ' ' },
      { name: 'x'.repeat(41) },
      { fuelType: 'coal' },
      { capacity: 0 },
      { capacity: 301 },
    ]) {
      assert.deepEqual(refused(await van.call('POST', '/vehicles', { ...CAMPER, ...fault })), [
        400,
        ...Object.keys(fault),
      ]);
    }
    for (const fault of [
      { amount: 0 },
      { amount: '35x' },
      { full: 'yes' },
      { at: '2026-02-30' },
      { odometerKm: -1 },
    ]) {
      assert.deepEqual(refused(await van.refuel(fault)), [400, ...Object.keys(fault)]);
    }
  });

  await t.test('a garage and a fuel log each stop at their limit', async () => {
    const van = await owner();
    const added = await Promise.all(
      Array.from({ length: MAX_VEHICLES }, () => van.call('POST', '/vehicles', CAMPER)),
    );
    assert.deepEqual(
      added.map(outcomeOf).filter((outcome) => outcome !== '200'),
      ['409 limit_reached'],
    );

    const legs = Array.from({ length: MAX_LEGS }, (_, i) => [1e12 + i, 1e12 + i, 1234.5]);
    let answer = { status: 204 };
    for (let count = 0; count < 100 && answer.status === 204; count += 1) {
      answer = await van.call('PUT', `${van.path}/distances/${randomUUID()}`, { legs });
    }
    assert.equal(outcomeOf(answer), '409 limit_reached');
  });
});
