import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEMBERS } from '@convoy/core/trip/limits';

import { addDriver, addDrivers } from '../backend/test/support/drivers.js';
import { until } from '../simulator/test/support/until.js';
import { ALDERFORD, EASTWICK, MILLBECK } from './support/places.js';
import { addVehicle, longPressMap, signUp } from './support/steps.js';
import { describeInBrowser, enterTrip, passGate } from './support/world.js';

const VAN = { name: 'Van', fuelType: 'diesel', capacity: 60 };

async function pickBySearch(phone, text, label) {
  await phone.fill('Search', text);
  await phone.button(new RegExp(label)).first().click();
}

describeInBrowser('planning and joining a trip', {}, (world) => {
  const plan = async (leader) =>
    (
      await leader.call('POST', '/trips', {
        name: 'Later',
        vehicleId: leader.vehicle.id,
        stops: [EASTWICK],
      })
    ).body;

  test('check 3: a second driver joins by the code, and both see two markers', async (t) => {
    const leader = await world.phone(t, { at: MILLBECK });
    await signUp(leader, { email: 'leader@example.test', name: 'Red van' });
    await leader.tap('Create trip');
    await leader.fill('Trip name', 'Over the pass');
    await addVehicle(leader);
    await leader.tap('Choose a destination');
    await pickBySearch(leader, 'eastwik', 'Eastwick');
    await leader.tap('Create and start');
    const code = await leader.testId('invite-code').last().textContent();
    assert.match(code, /^[A-HJ-NP-Z2-9]{6}$/);
    await passGate(leader);

    const member = await world.driver(t, 'Camper', { at: ALDERFORD });
    await member.tap('Join trip');
    await member.fill('Invite code', code === 'ZZZZZZ' ? 'YYYYYY' : 'ZZZZZZ');
    await member.page.getByRole('alert').getByText(/code/).waitFor();
    await member.fill('Invite code', ` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
    await member.sees('Led by Red van');
    await member.tap('Join');
    await passGate(member);

    const twoMarkers = (phone) => phone.testId('car-marker').nth(1).waitFor();
    await Promise.all([leader, member].map(twoMarkers));
    for (const phone of [leader, member]) assert.equal(await phone.testId('car-marker').count(), 2);

    await leader.context.route('**/api/**', (route) => route.abort());
    await leader.page.reload();
    await leader.testId('talk-button').waitFor();
  });

  test('a long-press picks the destination, and Retry after a lost reply makes one trip, as on screen', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    await leader.tap('Create trip');
    await leader.tap('Plan for later');
    await leader.sees('Choose where the trip goes.');
    await leader.fill('Trip name', 'Pinned');
    await leader.tap('Choose a destination');
    await leader.page.waitForResponse(/\/tiles\//);
    await longPressMap(leader);
    await leader.button(/^Use (?!Dropped pin)/).click();

    await leader.context.route('**/api/v1/trips', (route) => route.fetch().then(() => route.abort()));
    await leader.tap('Plan for later');
    await leader.button('Retry').waitFor();
    await leader.context.unrouteAll();
    await addVehicle(leader, { name: 'Camper' });
    await leader.tap('Retry');
    await leader.sees('Members · 1 of 12');

    const { trips } = (await leader.call('GET', '/trips')).body;
    assert.deepEqual(
      trips.map(({ name, status, members }) => [name, status, members[0].vehicleName]),
      [['Pinned', 'draft', 'Camper']],
    );
    assert.deepEqual(leader.sockets, []);
  });

  test('Discard during a slow create leaves no trip, and opens none', async (t) => {
    const leader = await world.driver(t, 'Red van');
    await leader.tap('Create trip');
    await leader.fill('Trip name', 'Second thoughts');
    await leader.page.getByRole('checkbox', { name: /Follow the leader/ }).click();
    const held = new Promise((resolve) => leader.page.route('**/api/v1/trips', resolve, { times: 1 }));
    await leader.tap('Create and start');
    const create = await held;
    await leader.tap('Back');
    const ended = leader.page.waitForResponse('**/end');
    await leader.tap('Discard');
    await ended;

    const late = await leader.call('POST', '/trips', create.request().postDataJSON());
    await create.fulfill({ status: late.status, json: late.body });
    assert.deepEqual((await leader.call('GET', '/trips')).body.trips, []);
    await leader.sees('Where to today?');
    assert.equal(await leader.text('Second thoughts').count(), 0);
  });

  test('the leader adds, labels, drags and deletes stops, and a member sees them', async (t) => {
    const leader = await world.driver(t, 'Red van');
    const trip = await plan(leader);
    const member = await world.driver(t, 'Camper');
    await member.tap('Join trip');
    await member.fill('Invite code', `Come along: ${world.server.url}/join/${trip.inviteCode}`);
    await member.tap('Join');
    await member.sees('The leader has not started this trip yet');
    assert.equal(await member.button('Edit itinerary').count(), 0);

    await leader.page.reload();
    await leader.tap('Open trip');
    await leader.tap('Edit itinerary');
    for (const town of ['Millbeck', 'Highmere', 'Westhaven']) {
      await leader.tap('Add a stop');
      await pickBySearch(leader, town, `^${town}`);
    }
    await leader.fill('Stop 1 label', 'Coffee');
    await leader.tap('Delete Westhaven');

    const handle = leader.page.getByRole('slider', { name: 'Reorder Highmere' });
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();
    await leader.page.mouse.down();
    await leader.page.mouse.move(x + width / 2, y - height / 2, { steps: 8 });
    await leader.page.mouse.up();
    await until(async () => (await leader.page.getByLabel('Stop 1 label').inputValue()) === 'Highmere');

    await leader.tap('Back');
    await leader.tap('Keep editing');
    await leader.tap('Save for everyone');
    await member.sees('Coffee');
    const { stops } = (await leader.call('GET', `/trips/${trip.id}`)).body;
    assert.deepEqual(
      stops.map(({ label }) => label),
      ['Highmere', 'Coffee', 'Eastwick'],
    );
    assert.equal(stops[2].id, trip.stops[0].id);
  });

  test('from the plan, the leader of a full trip renames it, makes room and hands over', async (t) => {
    const leader = await world.driver(t, 'Red van');
    const trip = await plan(leader);
    for (const driver of await addDrivers(world.server, MAX_MEMBERS - 1)) await driver.join(trip);
    await leader.page.reload();
    await leader.tap('Open trip');
    await leader.sees('Members · 12 of 12');

    await leader.tap('Rename trip');
    await leader.fill('Trip name', 'Spring run');
    await leader.tap('Save');
    await leader.page.getByRole('heading', { name: 'Spring run' }).waitFor();
    await leader.tap('Leave trip');
    await leader.sees('Car 1 becomes the leader.');
    await leader.tap('Cancel');
    for (const [action, name] of [
      ['Remove member', 'Car 3'],
      ['Transfer leader', 'Car 2'],
    ]) {
      await leader.tap(action);
      await leader.tap(`${name}, Van`);
      await leader.tap(action);
      await leader.page.getByRole('dialog').waitFor({ state: 'hidden' });
    }
    await leader.sees('Members · 11 of 12');
    await leader.sees('The leader has not started this trip yet');
  });

  test('on a new install, Join waits for the vehicles rather than ask for one', async (t) => {
    const trip = await (await addDriver(world.server, 'Red van')).plan([EASTWICK]);
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const member = await world.driver(t, 'Camper', {
      beforeOpening: ({ page }) => page.route('**/changes*', (call) => released.then(() => call.continue())),
    });
    await member.tap('Join trip');
    await member.fill('Invite code', trip.inviteCode);
    await member.sees('Led by Red van');
    assert.equal(await member.button('Join').isDisabled(), true);

    release();
    await member.tap('Join');
    await member.sees('Members · 2 of 12');
  });

  test('an invite opened again opens its trip, and a damaged one says so', async (t) => {
    const trip = await (await addDriver(world.server, 'Red van')).plan([EASTWICK]);
    const member = await world.driver(t, 'Camper');
    const { body: van } = await member.call('POST', '/vehicles', VAN);
    await member.call('POST', '/trips/join', { code: trip.inviteCode, vehicleId: van.id });

    await member.page.goto(`${world.server.url}/join/${trip.inviteCode}`);
    await member.sees('Members · 2 of 12');
    assert.equal((await member.call('GET', `/trips/${trip.id}`)).body.members[1].vehicleId, van.id);
    await member.page.goto(`${world.server.url}/join/${trip.inviteCode.slice(0, 4)}`);
    await member.sees('This invite link is damaged');
  });

  test('planned trips leave Home’s buttons in view, and a deleted vehicle is replaced at the gate', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK, viewport: { width: 320, height: 568 } });
    for (let count = 0; count < 3; count++) await plan(leader);
    await leader.call('POST', '/vehicles', VAN);
    await leader.call('DELETE', `/vehicles/${leader.vehicle.id}`);
    await leader.page.reload();
    await leader.button('Open trip').nth(2).waitFor();
    const { y, height } = await leader.button('Start solo drive').boundingBox();
    assert.ok(y + height < (await leader.tab('Garage').boundingBox()).y);

    await leader.tap('Open trip');
    await leader.sees('is not in your garage');
    await leader.tap('Start trip');
    await leader.page.getByRole('radio', { name: 'Van' }).filter({ visible: true }).click();
    await leader.sees('Fuel · Van');
    await passGate(leader);
    await leader.tab('Fuel').click();
    await leader.sees(/100 ?%/);
  });

  test('a destination off the map gives a warning and a trip with no route', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    const stops = [{ label: 'Toulouse', lat: 43.6, lon: 1.44 }];
    await leader.call('POST', '/trips', { name: 'Far', vehicleId: leader.vehicle.id, stops });
    await enterTrip(leader);
    await leader.sees(/map/);
    await leader.testId('car-marker').waitFor();
    await leader.testId('talk-button').waitFor();
  });
});
