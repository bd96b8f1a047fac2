import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCar } from '@convoy/simulator/car';
import { TEST_PASSWORD } from '../backend/test/support/server.js';
import { addCar, chooseInMenu, onRoute, showing, withoutWebGl } from './support/live-trip.js';
import { ALDERFORD, HIGHMERE, inSample, MILLBECK, SUMMIT } from './support/places.js';
import { describeInBrowser, driveTogether, enterTrip, passGate } from './support/world.js';

const PHONE = { at: MILLBECK, permissions: ['geolocation', 'microphone'] };

describeInBrowser('Into, out of and back to Live Trip', {}, (world) => {
  async function lead(t, { stops = [SUMMIT, HIGHMERE], beforeOpening } = {}) {
    const phone = await world.driver(t, 'Red van', { ...PHONE, beforeOpening });
    const trip = await driveTogether([phone], stops);
    return { phone, trip, onServer: async () => (await phone.call('GET', `/trips/${trip.id}`)).body };
  }

  test('the leader edits the itinerary from the menu, reloading it after a change made elsewhere', async (t) => {
    const { phone, trip, onServer } = await lead(t);
    await chooseInMenu(phone, 'Edit itinerary');
    await phone.fill('Stop 1 label', 'Lost edit');

    const stops = [{ label: 'Viewpoint', ...inSample(1500, 7150) }, HIGHMERE];
    await phone.call('PUT', `/trips/${trip.id}/itinerary`, {
      stops,
      baseVersion: trip.routeVersion,
      ...MILLBECK,
    });
    await phone.tap('Save for everyone');
    await phone.tap('Reload');
    await phone.button('Delete Viewpoint').waitFor();

    await phone.fill('Stop 1 label', 'Coffee');
    await phone.tap('Save for everyone');
    await phone.button(/^Next stop Coffee/).waitFor();
    assert.equal((await onServer()).stops[0].label, 'Coffee');
  });

  test("a paused trip resumes from Home, and the browser's history shows no drive that is over", async (t) => {
    const { phone, trip, onServer } = await lead(t);
    await phone.page.goBack();
    await phone.sees('Members · 1 of 12');
    await phone.tap('Return to trip');

    await chooseInMenu(phone, 'Pause');
    await phone.tap('Pause');
    await phone.sees('Paused · 1 car');
    await phone.tap('Open trip');
    await phone.tap('Resume trip');
    await passGate(phone);
    await phone.button('Hold to talk').waitFor();
    assert.equal((await onServer()).members[0].paused, false);

    await chooseInMenu(phone, 'Edit itinerary');
    await phone.button('Save for everyone').waitFor();
    await phone.call('POST', `/trips/${trip.id}/end`, {});
    await phone.sees('Trip ended');
    await phone.page.goBack();
    await phone.sees('Where to today?');
  });

  test('the leader takes the trip back from another phone, then routes everyone from off the line', async (t) => {
    const { phone, trip, onServer } = await lead(t, { stops: [HIGHMERE] });
    const credentials = { email: phone.user.email, password: TEST_PASSWORD };
    const other = await createCar({ serverUrl: world.server.url, sameAs: { credentials } });
    t.after(() => other.dispose());
    await other.convoy.live.start(trip);

    await phone.sees('This trip is open on another phone');
    await phone.testId('talk-button').waitFor({ state: 'hidden' });
    await phone.tap('Take over');
    await passGate(phone);
    await phone.button('Hold to talk').waitFor();

    await phone.moveTo(ALDERFORD);
    await phone.tap('Route everyone from here');
    await phone.tap('Change the route');
    await phone.testId('banner-reroute').waitFor({ state: 'hidden' });
    assert.equal((await onServer()).routeVersion, trip.routeVersion + 1);
    assert.equal(await phone.testId('banner-destination').count(), 0);
  });

  test("with no WebGL a member has the order, guidance and Talk, and then the trip's arrivals", async (t) => {
    const leader = await createCar({ serverUrl: world.server.url, name: 'Red van' });
    t.after(() => leader.dispose());
    const trip = await leader.lead({ name: 'Over the pass', from: MILLBECK, stops: [SUMMIT, HIGHMERE] });
    leader.followRoute({ atM: trip.route.stopsM[trip.stops[0].id], pace: 0 });
    const phone = await world.driver(t, 'Camper', { ...PHONE, beforeOpening: withoutWebGl });
    await phone.call('POST', '/trips/join', { code: trip.inviteCode, vehicleId: phone.vehicle.id });
    await enterTrip(phone);

    await phone.sees('This browser cannot draw the map');
    await phone.page.getByLabel('You are car 2 of 2').waitFor();
    await showing(phone, 'guidance', /\d k?m/).waitFor();
    await phone.button('Hold to talk').waitFor();
    await phone.button(/Summit.*reached by Red van$/).waitFor();

    await leader.convoy.live.end();
    await phone.sees('Trip ended');
    await phone.sees(/SummitRed van\d+:\d\d.*HighmereNot reached/);
  });

  test('a car that leaves the route raises a banner', async (t) => {
    const { phone, trip } = await lead(t, { beforeOpening: withoutWebGl });
    await phone.moveTo(onRoute(trip, 700));
    const camper = await addCar(t, world, trip, { name: 'Camper', atM: 0 });
    await showing(phone, 'glance-behind', 'Camper').waitFor();
    camper.park(inSample(850, 2500));
    await showing(phone, 'banner-alert', /Camper has left the route, [\d.]+ k?m away\./).waitFor();
    await showing(phone, 'glance-behind', /Off route.*Camper/).waitFor();
  });
});
