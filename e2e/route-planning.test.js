import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';

import { followedShare, gpxOf, pointsEvery, trackOf, waypointsOf } from '../backend/test/support/gpx.js';
import { NORTH_PORTAL, SOUTH_PORTAL } from '../backend/test/support/map-fixtures.js';
import { scratchDir } from '../backend/test/support/process.js';
import { until } from '../simulator/test/support/until.js';
import { openTestRoads } from '../test-support/maps.js';
import { createTimeLapse, withTimeLapse } from './support/fast-drive.js';
import { addCar, chooseInMenu, showing, withoutWebGl } from './support/live-trip.js';
import { ALDERFORD, HIGHMERE, MILLBECK, SUMMIT } from './support/places.js';
import { ANDORRA, describeInBrowser, driveTogether, passGate } from './support/world.js';

const lineOf = (route) => prepareLine(decodePolyline(route.line));
const labelsOf = ({ stops }) => stops.filter(({ via }) => !via).map(({ label }) => label);

async function pickBySearch(phone, text, label = `^${text}`) {
  await phone.fill('Search', text);
  await phone.button(new RegExp(label)).first().click();
}

async function importFile(phone, text) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(/^Import a GPX file/),
  ]);
  await chooser.setFiles({
    name: 'tour.gpx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

async function onlyTripOf(phone) {
  const { trips } = (await phone.call('GET', '/trips')).body;
  assert.equal(trips.length, 1);
  return (await phone.call('GET', `/trips/${trips[0].id}`)).body;
}

describeInBrowser('seeing and shaping a route', {}, (world) => {
  test('a GPX tour is imported, seen, driven as drawn, and planned again afterwards', async (t) => {
    const track = pointsEvery(lineOf(await world.roads.route([ALDERFORD, SUMMIT, HIGHMERE])), 40);
    const leader = await world.driver(t, 'Red van', { at: ALDERFORD });
    await leader.tap('Create trip');
    await importFile(leader, 'Minutes of the club meeting');
    await leader.page.getByRole('alert').getByText(/GPX/).waitFor();

    const name = '<metadata><name>Raven tour</name></metadata>';
    await importFile(leader, gpxOf(name + waypointsOf([{ ...MILLBECK, name: 'Coffee' }]) + trackOf(track)));
    await leader.button('Delete Coffee').waitFor();
    await leader.sees('You are here');
    await showing(leader, 'route-preview', /\d km · \d+ min/).waitFor();
    await leader.tap('Create and start');
    await passGate(leader);
    const trip = await onlyTripOf(leader);
    assert.equal(trip.name, 'Raven tour');
    assert.ok(
      trip.stops.some(({ via }) => via),
      'the pass is not the fastest way',
    );
    assert.ok((await followedShare(track, lineOf(trip.route))) > 0.95);

    await leader.call('POST', `/trips/${trip.id}/end`, {});
    await leader.tap('Drive this again');
    await leader.tap('Plan for later');
    await leader.sees('Members · 1 of 12');
    const placesOf = ({ stops }) => stops.map(({ label, lat, lon, via }) => [label, lat, lon, via]);
    assert.deepEqual(placesOf(await onlyTripOf(leader)), placesOf(trip));
  });

  test('a trip that follows the leader gets a destination later, which is seen first', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    await leader.tap('Create trip');
    await leader.fill('Trip name', 'Gravel day');
    await leader.page.getByRole('checkbox', { name: /Follow the leader/ }).click();
    await leader.tap('Create and start');
    await passGate(leader);
    assert.deepEqual((await onlyTripOf(leader)).stops, []);

    await chooseInMenu(leader, 'Set a destination');
    await showing(leader, 'map-pin', 'You').waitFor();
    await pickBySearch(leader, 'Highmere');
    await showing(leader, 'route-preview', /\d km · \d+ min/).waitFor();
    assert.deepEqual((await onlyTripOf(leader)).stops, []);
    await leader.tap('Change the route');
    await showing(leader, 'destination-chip', 'Highmere').waitFor();
  });

  test('mid-drive, a station ahead is added where it lies, and a place with no road is named first', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    const trip = await driveTogether([leader], [SUMMIT, { label: 'Alderford', ...ALDERFORD }, HIGHMERE]);
    await addCar(t, world, trip, { name: 'Camper', atM: 300, vehicle: { level: 3 } });
    await leader.testId('car-marker').nth(1).waitFor();

    await chooseInMenu(leader, 'Add a stop');
    await pickBySearch(leader, '48.8566, 2.3522', 'No road on this map');
    await leader.sees(/No road leads to .+\. The route covers the rest\./);
    await leader.tap('Cancel');

    await leader.tab(/^Fuel/).click();
    await leader.tap('Fuel ahead');
    await leader.sees(/Stations on the route within 3[78] km, which Camper can reach/);
    assert.equal(await leader.button(/^Lakeside Fuel/).count(), 0);
    await leader.tap(/^Alder Fuel, \d+ km ahead/);
    await leader.sees(/(than|as) now\./);
    assert.equal((await onlyTripOf(leader)).routeVersion, trip.routeVersion);
    await leader.tap('Change the route');
    await leader.button('Change the route').waitFor({ state: 'hidden' });
    assert.deepEqual(
      labelsOf(await onlyTripOf(leader)).filter((label) => /Summit|Fuel|Highmere/.test(label)),
      ['Summit', 'Alder Fuel', 'Highmere'],
    );
  });

  test('a slow or failed search says so, and drops the results before it', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: MILLBECK });
    await leader.tap('Create trip');
    await leader.tap('Choose a destination');
    await leader.sees('Alder Valley (sample)');
    await leader.fill('Search', 'Eastwick');
    const results = leader.button(/^Eastwick.*\s10 km away/);
    await results.first().waitFor();

    const held = new Promise((resolve) => leader.page.route('**/places/search', resolve, { times: 1 }));
    await leader.fill('Search', 'Highmere');
    await leader.sees('Still searching');
    assert.equal(await results.count(), 0);
    await (await held).abort();
    await leader.tap('Retry');
    await leader
      .button(/^Highmere/)
      .first()
      .waitFor();
  });
});

const traffic = {};
async function withTrafficFile() {
  traffic.file = path.join(scratchDir(), 'traffic.csv');
  traffic.roads = await openTestRoads(null, { trafficFile: traffic.file });
  return { roads: traffic.roads };
}

describeInBrowser('a road that closes', { serverOptions: withTrafficFile }, (world) => {
  after(() => traffic.roads.close());

  test('the leader is told of a closure ahead, and sees the way round it before taking it', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: ALDERFORD });
    await driveTogether([leader], [HIGHMERE]);
    const tunnel = [SOUTH_PORTAL, NORTH_PORTAL].flatMap(({ lat, lon }) => [lat, lon]);
    await writeFile(traffic.file, `from_lat,from_lon,to_lat,to_lon,speed_kmh\n${tunnel},closed\n`);

    await leader.tap('See a new route');
    await leader.sees(/min slower than now/);
    await leader.tap('Change the route');
    await leader.button('Change the route').waitFor({ state: 'hidden' });
    await leader.testId('banner-closure').waitFor({ state: 'hidden' });
    assert.ok(nearestOnLine(lineOf((await onlyTripOf(leader)).route), SUMMIT).offM < 50);
  });
});

const timeLapse = createTimeLapse();
const serverOptions = () => ({ clock: timeLapse.clock });

describeInBrowser('planning on real roads', { map: ANDORRA, serverOptions }, (world) => {
  const SOLDEU = { lat: 42.5767, lon: 1.6677 };
  const ENVALIRA_PASS = { lat: 42.5398, lon: 1.7194 };

  const STANDING_FIX_MS = 500;
  const DRIVE = { speedKmh: 54, stepM: 60, stepMs: 4000, gapM: 420 };

  /** Drawing a moving map without a graphics card would take most of the test's time. */
  const inSoldeu = {
    beforeOpening: (phone) => Promise.all([withTimeLapse(phone, SOLDEU), withoutWebGl(phone)]),
  };

  /** Two phones on a line, the second of which sets off later and so keeps its gap. */
  function convoyOn(line, phones) {
    let frontM = 0;
    function report(ms, speedKmh) {
      const fixAt = (atM) => ({
        ...pointAlong(line, atM),
        speedKmh: atM > 0 && atM < line.lengthM ? speedKmh : 0,
      });
      return timeLapse.pass(
        ms,
        phones.map((phone, place) => [phone, fixAt(frontM - place * DRIVE.gapM)]),
      );
    }
    return {
      async driveTo(toM) {
        for (; frontM < toM; frontM += DRIVE.stepM) await report(DRIVE.stepMs, DRIVE.speedKmh);
      },
      /** Time passes as usual meanwhile, so that a slow machine does not run down the countdown to a pause. */
      async standUntil(locator) {
        let isSeen = false;
        const reporting = async () => {
          while (!isSeen) await Promise.all([report(0, 0), sleep(STANDING_FIX_MS)]);
        };
        await Promise.all([locator.waitFor().finally(() => (isSeen = true)), reporting()]);
      },
    };
  }

  test('Soldeu to Pas de la Casa is planned over the pass, driven by two cars, and planned again from History', async (t) => {
    const leader = await world.driver(t, 'Red van', inSoldeu);
    await leader.tap('Create trip');
    await leader.fill('Trip name', 'Envalira');
    await leader.tap('Choose a destination');
    await pickBySearch(leader, 'Pas de la Casa', 'Pas de la Casa');
    await showing(leader, 'route-preview', /min.*Tolls/).waitFor();
    await leader.page.getByRole('checkbox', { name: 'Tolls' }).click();
    await showing(leader, 'route-preview', /\d min/)
      .filter({ hasNotText: 'Tolls' })
      .waitFor();
    await leader.tap('Create and start');
    await passGate(leader);
    const trip = await onlyTripOf(leader);
    const line = lineOf(trip.route);
    const top = nearestOnLine(line, ENVALIRA_PASS);
    assert.ok(top.offM < 100, `the line passes ${top.offM} m from the top`);

    const member = await world.driver(t, 'Camper', inSoldeu);
    await member.tap('Join trip');
    await member.fill('Invite code', trip.inviteCode);
    await member.tap('Join');
    await passGate(member);

    const cars = convoyOn(line, [leader, member]);
    await cars.driveTo(top.alongM + DRIVE.gapM / 2);
    await cars.standUntil(showing(member, 'glance-ahead', /4[1-3]0 m.*Red van/));
    await cars.standUntil(showing(leader, 'glance-behind', /4[1-3]0 m.*Camper/));
    await cars.driveTo(line.lengthM + DRIVE.gapM);
    for (const phone of [leader, member]) await cars.standUntil(showing(phone, 'guidance', 'Arrived'));
    await until(async () => (await onlyTripOf(leader)).arrivals.length === 2);
    assert.equal((await onlyTripOf(leader)).routeVersion, trip.routeVersion);

    await chooseInMenu(leader, 'End trip');
    await leader.tap('End trip');
    for (const phone of [leader, member]) await phone.sees(/Pas de la CasaRed van\d+:\d\d.*Camper\d+:\d\d/);

    await member.tap('Done');
    await member.tab('History').click();
    await showing(member, 'drive-card', 'Envalira').click();
    await member.tap('Drive this again');
    await member.tap('Plan for later');
    await member.sees('Members · 1 of 12');
    const again = await onlyTripOf(member);
    assert.deepEqual([again.name, again.avoid, labelsOf(again)], ['Envalira', ['tolls'], labelsOf(trip)]);
    assert.equal(again.leaderId, member.user.id);
  });

  test('a peak that no road leads to is named in the Itinerary before it is saved', async (t) => {
    const leader = await world.driver(t, 'Red van', { at: SOLDEU });
    await driveTogether([leader], [{ label: 'Ordino', lat: 42.5562, lon: 1.5332 }]);
    await chooseInMenu(leader, 'Edit itinerary');
    await leader.tap('Add a stop');
    await pickBySearch(leader, 'Pic de Comapedrosa');
    await leader.sees('No road leads to Pic de Comapedrosa. The route covers the rest.');
    await leader.tap('Save for everyone');
    await showing(leader, 'destination-chip', 'Ordino').waitFor();
    const { route, stops } = await onlyTripOf(leader);
    assert.ok(distanceM(lineOf(route).points.at(-1), stops.at(-1)) < 150);
    assert.deepEqual(
      route.unrouted.map(({ stopId }) => stopId),
      [stops[0].id],
    );
  });
});
