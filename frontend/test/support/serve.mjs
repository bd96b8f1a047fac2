// The real server, and a simulated second car, in a process of their own: Jest's module loader runs neither.
import { startTestServer } from '../../../backend/test/support/server.js';
import { createCar } from '../../../simulator/src/car.js';
import { until } from '../../../simulator/test/support/until.js';
import { tone } from '../../../test-support/sound.js';

const server = await startTestServer(null, { rateLimits: false });
let camper;

const COMMANDS = {
  url: () => server.url,

  /** Starts a trip led by "Camper", parked at `at`, and gives its invite code. */
  async startTrip({ from, at, stops }) {
    await camper?.dispose();
    camper = await createCar({ name: 'Camper', serverUrl: server.url });
    const { inviteCode } = await camper.lead({ name: 'Sunday run', from, stops });
    await camper.device.location.feed({ ...at, speedKmh: 0 });
    camper.park(at);
    return inviteCode;
  },

  async speak() {
    const { talk } = camper.convoy;
    await until(() => talk.store.getState().status === 'idle');
    talk.press();
    await until(() => talk.store.getState().status === 'talking');
    camper.device.microphone.feed(tone(440, 100));
    await talk.release();
  },

  heardSamples: () => camper.device.player.heard.samples,
  rowOf: (userId) => camper.convoy.live.cars.getState().rows[userId],
  endTrip: () => camper.convoy.live.end(),
};

process.on('message', ({ id, command, argument }) =>
  Promise.resolve(COMMANDS[command](argument)).then((answer) => process.send({ id, answer })),
);
process.on('disconnect', () => process.exit());
