import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startTestServer } from '../../../backend/test/support/server.js';
import { fixAt } from '../../../core/test/support/fixes.js';
import { createCar } from '../../src/car.js';
import { createManualClock } from '../../src/device/manual-clock.js';

const MAX_BODY_BYTES = 1024 * 1024;

/**
 * A reverse proxy in front of the test's own server, which caps bodies at 1 MiB and logs `requests`.
 * `proxy.fault(request)` may answer 'refuse', 'fail', 'loseReply' or a promise that holds the request back.
 */
async function startProxy(serverUrl) {
  const proxy = { requests: [], fault: () => null };
  const server = http.createServer(async (incoming, outgoing) => {
    const body = await buffer(incoming);
    const request = { call: `${incoming.method} ${incoming.url.replace('/api/v1', '')}`, body: String(body) };
    proxy.requests.push(request);
    const fault = await proxy.fault(request);
    if (body.length > MAX_BODY_BYTES || fault === 'refuse') return outgoing.writeHead(413).end();
    if (fault === 'fail') return outgoing.writeHead(502).end();
    const { method, headers } = incoming;
    http
      .request(serverUrl + incoming.url, { method, headers }, (answer) => {
        if (fault === 'loseReply') return answer.resume().on('end', () => outgoing.destroy());
        answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers));
      })
      .on('error', () => outgoing.destroy())
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return Object.assign(proxy, { url: `http://127.0.0.1:${server.address().port}`, close });
}

/** Real phones and the real server, on a clock that moves as the phones drive. */
export async function startPhones(t) {
  const clock = createManualClock();
  const server = await startTestServer(null, { rateLimits: false });
  const proxy = await startProxy(server.url);
  const phones = [];

  async function addPhone(options) {
    const phone = await createCar({ name: 'Red van', serverUrl: proxy.url, clock, ...options });
    phones.push(phone);
    await phone.convoy.sync.now();
    let atM = 0;
    const here = (kmh) => ({ ...fixAt(0, atM, { speedKmh: kmh }), ts: clock.now() });

    return Object.assign(phone, {
      recording: () => phone.convoy.recorder.store.getState(),
      vehicle: () => phone.convoy.garage.store.getState().vehicles.find(({ id }) => id === phone.vehicleId),
      history: (query) => phone.convoy.drives.page(query),
      setOnline: (online) => phone.device.network.setOnline(online),
      refuel: (amount, extra) =>
        phone.convoy.garage.addRefuel(phone.vehicleId, { at: clock.now(), amount, full: true, ...extra }),
      onServer: async (path) => (await server.call('GET', path, { token: phone.convoy.api.token() })).body,

      async start(drive) {
        await phone.convoy.recorder.start({ vehicleId: phone.vehicleId, ...drive });
        await phone.device.location.feed(here(60));
      },

      /** Drives north at `kmh`, with a fix every `everyS`, delivered `batch` at a time. */
      async drive(km, { kmh = 60, everyS = 1, batch = 1 } = {}) {
        const count = Math.round((km * 3600) / kmh / everyS);
        let fixes = [];
        for (let step = 1; step <= count; step += 1) {
          clock.jump(everyS * 1000);
          atM += (kmh * everyS) / 3.6;
          fixes.push(here(kmh));
          if (step % batch > 0 && step < count) continue;
          await phone.device.location.feed(fixes);
          fixes = [];
        }
      },

      /** A whole drive, saved. */
      async record(km, drive) {
        await phone.start(drive);
        await phone.drive(km, { everyS: 6 });
        return (await phone.convoy.recorder.finish({ save: true })).drive;
      },
    });
  }

  t.after(async () => {
    const crashes = phones.flatMap(({ mayCrash, convoy }) =>
      mayCrash ? [] : convoy.crashes.store.getState().entries,
    );
    for (const phone of phones) await phone.dispose();
    proxy.close();
    await server.close();
    assert.deepEqual(crashes, []);
  });

  return { clock, server, proxy, addPhone, phone: await addPhone() };
}

/** The phone's one database, opened from outside the app. */
export const databaseOf = (phone) => [...phone.device.disk.databases.values()][0];

export const countRows = (phone, table) =>
  databaseOf(phone).prepare(`SELECT count(*) FROM ${table}`).pluck().get();

export const syncAll = async (...phones) => {
  for (const phone of phones) await phone.convoy.sync.now();
};
