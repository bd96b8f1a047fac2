import { talkOf } from './fleet.js';
import { until } from './until.js';

const TENTH_OF_A_SECOND = Float32Array.from({ length: 1600 }, (_, index) => 0.4 * Math.sin(index / 5));

/** Speaks into the phone, whether or not its microphone is open. */
export async function speak(fleet, car, tenths = 3) {
  for (let tenth = 0; tenth < tenths; tenth++) {
    await fleet.clock.advance(100);
    car.device.microphone.feed(TENTH_OF_A_SECOND);
    await fleet.settle();
  }
}

/** Presses the talk button and keeps it held, once `listener` has heard something. */
export async function startTalking(fleet, speaker, listener) {
  const before = listener.device.player.heard.samples;
  speaker.convoy.talk.press();
  await until(() => talkOf(speaker).status === 'talking' && speaker.device.microphone.isOpen());
  await speak(fleet, speaker);
  await until(() => listener.device.player.heard.samples > before);
}
