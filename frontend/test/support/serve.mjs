// The real server, and a simulated second car, in a process of their own: Jest's module loader runs neither.
import { startTestServer } from '../../../backend/test/support/server.js';
import { createCar } from '../../../simulator/src/car.js';
import { startSignal } from '../../../simulator/test/support/signal.js';
import { until } from '../../../simulator/test/support/until.js';
import { tone } from '../../../test-support/sound.js';

const server = await startTestServer(null, { rateLimits: false });
const signal = await startSignal(server.url);
let camper;

const COMMANDS = {
  url: () => signal.url,
  setSignal: (isUp) => (isUp ? signal.restore() : signal.cut()),
  startOtherServer: async () => (await startTestServer(null)).url,
  call: ({ method, path, ...options }) => server.call(method, path, options),

  /** Camper follows the trip of this code, parked at `at`. */
  async joinTrip({ code, at }) {
    await camper?.dispose();
    camper = await createCar({ name: 'Camper', serverUrl: server.url });
    const { live, trips } = camper.convoy;
    await live.start(await trips.join({ code, vehicleId: camper.vehicleId }));
    camper.park(at);
    await until(() => live.store.getState().connection === 'online');
  },
  outcome: () => camper.convoy.live.store.getState().outcome?.reason ?? null,
  talkStatus: () => camper.convoy.talk.store.getState().status,

  /** Starts a trip led by "Camper", parked at `at`, and gives its invite code. */
  async startTrip({ from, at, stops }) {
    await camper?.dispose();
    camper = await createCar({ name: 'Camper', serverUrl: server.url });
    const { inviteCode } = await camper.lead({ name: 'Sunday run', from, stops });
    await camper.device.location.feed({ ...at, speedKmh: 0 });
    camper.park(at);
    return inviteCode;
  },

  async press() {
    const { talk } = camper.convoy;
    await until(() => talk.store.getState().status === 'idle');
    talk.press();
    await until(() => talk.store.getState().status === 'talking');
  },
  say: () => camper.device.microphone.feed(tone(440, 100)),
  release: () => camper.convoy.talk.release(),

  async speak() {
    for (const step of ['press', 'say', 'release']) await COMMANDS[step]();
  },

  heardSamples: () => camper.device.player.heard.samples,
  rowOf: (userId) => camper.convoy.live.cars.getState().rows[userId],
  endTrip: () => camper.convoy.live.end(),
};

process.on('message', ({ id, command, argument }) =>
  Promise.resolve(COMMANDS[command](argument)).then((answer) => process.send({ id, answer })),
);
process.on('disconnect', () => process.exit());
