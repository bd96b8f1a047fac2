import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CAMPER, createRadio, ME } from './radio.js';

/** Closes twice, then lets everything that was pending happen, with a server that keeps sending. */
async function assertClosesForGood(radio, finishPending) {
  radio.talk.close();
  radio.talk.close();
  const [events, heardMs] = [radio.events(), radio.heardMs()];
  assert.equal(radio.device.player.isOpen(), false);

  await finishPending?.();
  await radio.takeFloor();
  await radio.speak(200);
  await radio.giveFloor(CAMPER);
  await radio.camperSpeaks(200);
  await radio.clock.advance(60_000);

  assert.deepEqual([radio.events(), radio.heardMs()], [events, heardMs]);
  assert.deepEqual(
    [radio.state().status, radio.state().speakerId, radio.state().notice],
    ['closed', null, null],
  );
  assert.deepEqual([radio.device.microphone.isOpen(), radio.server.eventNames()], [false, []]);
}

test('closing mid-press shuts the microphone in the same tick', async () => {
  const radio = await createRadio();
  await radio.takeFloor();
  await radio.speak(200);
  radio.talk.close();
  assert.equal(radio.device.microphone.isOpen(), false);
  await assertClosesForGood(radio);
});

test('closing while waiting for the floor drops what was said', async () => {
  const radio = await createRadio();
  await radio.press();
  await radio.speak(300);
  await assertClosesForGood(radio);
  assert.equal(radio.sentMs(), 0);
});

test('closing during the permission prompt opens no microphone when it is allowed', async () => {
  const radio = await createRadio({ microphone: 'undetermined' });
  await radio.press();
  await assertClosesForGood(radio, () => radio.device.microphone.answerPrompt('granted'));
  assert.deepEqual(radio.events(), []);
});

test('closing while the microphone is still starting shuts it as soon as it has', async () => {
  const radio = await createRadio();
  const { open } = radio.device.microphone;
  let finishOpening;
  radio.device.microphone.open = (capture) =>
    new Promise((resolve) => (finishOpening = () => resolve(open(capture))));
  await radio.press();
  await assertClosesForGood(radio, () => finishOpening());
  assert.deepEqual(radio.events(), []);
});

test('closing while listening cuts the speaker off mid-word', async () => {
  const radio = await createRadio();
  await radio.giveFloor(CAMPER);
  await radio.camperSpeaks(300);
  await assertClosesForGood(radio);
  assert.equal(radio.device.player.heard.cutOff, 1);
});

test('closing also cuts a press whose end is still playing out', async () => {
  const radio = await createRadio();
  const closes = [];
  const { open } = radio.device.player;
  radio.device.player.open = () => ({
    ...open(),
    close: ({ drain }) => new Promise(() => closes.push(drain)),
  });
  await radio.giveFloor(CAMPER);
  radio.server.emit('talk:stop', { userId: CAMPER });
  radio.talk.close();
  assert.deepEqual(closes, [true, false]);
});

test('in any order of events, audio leaves only with the floor, and closing ends everything', async () => {
  const ACTIONS = {
    press: ({ talk }) => talk.press(),
    release: ({ talk }) => void talk.release(),
    settle: (radio) => radio.settle(),
    grant: (radio) => radio.giveFloor(ME),
    otherStarts: (radio) => radio.giveFloor(CAMPER),
    busy: ({ server }) => server.emit('talk:busy', { userId: CAMPER }),
    stop: ({ server, state }) => server.emit('talk:stop', { userId: state().speakerId ?? ME }),
    speak: (radio) => radio.speak(100),
    hear: (radio) => radio.camperSpeaks(100),
    wait: ({ clock }) => clock.advance(2500),
    leaveApp: ({ device }) => void device.appState.setActive(!device.appState.isActive()),
    offline: ({ talk }) => talk.offline(),
    rejoin: (radio) => radio.attach(),
  };
  const names = [...Object.keys(ACTIONS), 'press', 'press', 'settle', 'grant', 'grant', 'speak', 'speak'];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...names), { maxLength: 40, size: 'max' }), async (steps) => {
      const radio = await createRadio();
      const { emit } = radio.socket;
      const statusesAtAudio = new Set(['talking']);
      radio.socket.emit = (event, data) => {
        if (event === 'talk:audio') statusesAtAudio.add(radio.state().status);
        return emit(event, data);
      };
      for (const step of steps) await ACTIONS[step](radio);
      await radio.settle();
      assert.deepEqual([...statusesAtAudio], ['talking']);
      if (radio.device.microphone.isOpen()) assert.match(radio.state().status, /requesting|talking/);
      await assertClosesForGood(radio);
      assert.match(
        radio
          .events()
          .map((event) => event.slice(5))
          .join(''),
        /^((start)+(audio)*stop)*$/,
      );
    }),
    { seed: 4, numRuns: 200 },
  );
});
