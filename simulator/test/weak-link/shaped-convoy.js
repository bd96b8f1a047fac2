import { START, startFleet, stopAt } from '../support/fleet.js';
import { runLinks, startShapedLink } from './shaped-link.js';
import { tone } from '../../../test-support/sound.js';

const BUFFER_MS = 100;
const BUFFER = tone(440, BUFFER_MS);
const LONGEST_TAIL_MS = 8000;

const statusOf = (car) => car.convoy.talk.store.getState().status;
const heardMs = (car) => car.device.player.heard.samples / 16;

/**
 * A running trip of `count` real clients that drive and publish, on the fleet's manual clock. Each is behind a
 * shaped `link` of its own. Once a link is shaped, move time with `run`, since `fleet.run` would wait for ever.
 * `options` go to the fleet.
 */
export async function startShapedConvoy(
  t,
  count,
  { stops = [stopAt('Lake', 30_000)], from = START, ...options } = {},
) {
  const fleet = await startFleet(t, options);
  const crew = await Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const link = await startShapedLink(fleet.server.url, { clock: fleet.clock });
      t.after(link.close);
      return Object.assign(await fleet.addCar(`Car ${index + 1}`, { serverUrl: link.url }), { link });
    }),
  );
  const run = (ms) => runLinks(fleet.clock, ms);
  const { inviteCode } = await crew[0].lead({ name: 'Sunday run', from, stops });
  for (const car of crew.slice(1)) await car.join(inviteCode);
  await fleet.runUntil(() => crew.every((car) => statusOf(car) === 'idle'));
  // Spread out in time, as real phones are, so that the relay sends a batch in every window.
  for (const [index, car] of crew.entries()) {
    car.followRoute({ atM: 200 * (count - index), speedKmh: 60 });
    await run(2000 / count);
  }

  async function speak(car, ms) {
    for (let spokenMs = 0; spokenMs < ms; spokenMs += BUFFER_MS) {
      await run(BUFFER_MS);
      car.device.microphone.feed(BUFFER);
    }
  }

  /**
   * One whole press of `ms`, for which `during` can stand in. Gives each car's share of it that was played,
   * and the kbit/s that its link carried `up` and `down`, positions included.
   */
  async function talk(speaker, ms, during = () => speak(speaker, ms)) {
    const totals = () => crew.map((car) => ({ ...car.link, heardMs: heardMs(car) }));
    const before = totals();
    speaker.convoy.talk.press();
    await during();
    await speaker.convoy.talk.release();
    for (let tailMs = 0; tailMs < LONGEST_TAIL_MS; tailMs += BUFFER_MS) {
      if (crew.every((car) => statusOf(car) === 'idle' && !car.device.player.isOpen())) break;
      await run(BUFFER_MS);
    }
    return totals().map((after, index) => ({
      share: (after.heardMs - before[index].heardMs) / ms,
      up: ((after.bytesUp - before[index].bytesUp) * 8) / ms,
      down: ((after.bytesDown - before[index].bytesDown) * 8) / ms,
    }));
  }

  return { fleet, crew, run, speak, talk };
}
