import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tone } from '../../../test-support/sound.js';
import { createCapture } from '../../src/talk/capture.js';
import { CAMPER, createRadio, ME } from './radio.js';

/** Gives the radio a microphone that flushes as a phone's does. */
function useBufferedMicrophone({ device }) {
  const { open } = device.microphone;
  device.microphone.open = async ({ onSamples, onInterrupted }) => {
    const capture = createCapture({ clock: device.clock, onSamples, stop: () => opened.close() });
    const opened = await open({ onSamples: capture.deliver, onInterrupted });
    return capture;
  };
}

test('audio streams while the button is held, and the microphone is open only then', async () => {
  const radio = await createRadio();
  assert.equal(radio.device.microphone.isOpen(), false);
  await radio.takeFloor();
  assert.deepEqual([radio.state().status, radio.state().endsAt], ['talking', radio.clock.now() + 30_000]);
  await radio.speak(200);
  assert.equal(radio.sentMs(), 200);
  await radio.talk.release();
  await radio.speak(200);
  assert.deepEqual(radio.events(), ['talk:start', 'talk:audio', 'talk:audio', 'talk:stop']);
  assert.deepEqual([radio.state().status, radio.device.microphone.isOpen()], ['idle', false]);
});

test('the first syllable, said before the floor is granted, is sent once it is', async () => {
  const radio = await createRadio();
  await radio.press();
  await radio.speak(300);
  assert.equal(radio.sentMs(), 0);
  await radio.giveFloor(ME);
  assert.equal(radio.sentMs(), 300);
});

test('a word that is over before the floor is granted still goes out', async () => {
  const radio = await createRadio();
  await radio.press();
  await radio.speak(200);
  await radio.talk.release();
  await radio.giveFloor(ME);
  assert.deepEqual(radio.events(), ['talk:start', 'talk:audio', 'talk:audio', 'talk:stop']);
  assert.equal(radio.state().status, 'idle');
});

test('the last syllable is sent up to the release and no further', async () => {
  const radio = await createRadio();
  useBufferedMicrophone(radio);
  await radio.takeFloor();
  await radio.speak(300);
  await radio.clock.advance(70);
  radio.talk.release();
  await radio.clock.advance(30);
  radio.device.microphone.feed(tone(440, 100));
  await radio.speak(200);
  assert.equal(radio.sentMs(), 370);
  assert.deepEqual([radio.events().at(-1), radio.device.microphone.isOpen()], ['talk:stop', false]);
});

test('a microphone that never gives its last buffer is closed anyway', async () => {
  const radio = await createRadio();
  useBufferedMicrophone(radio);
  await radio.takeFloor();
  radio.talk.release();
  await radio.clock.advance(300);
  assert.deepEqual([radio.events().at(-1), radio.device.microphone.isOpen()], ['talk:stop', false]);
});

test('pressing again at once starts a new press, which the end of the old one does not stop', async () => {
  const radio = await createRadio();
  useBufferedMicrophone(radio);
  await radio.takeFloor();
  radio.talk.release();
  await radio.press();
  await radio.speak(100);
  await radio.settle();
  radio.server.emit('talk:stop', { userId: ME });
  await radio.giveFloor(ME);
  assert.deepEqual(radio.events(), ['talk:start', 'talk:stop', 'talk:start']);
  assert.equal(radio.state().status, 'talking');
});

test('a press ends with a buzz at 30 s, and holding on starts no other', async () => {
  const radio = await createRadio();
  await radio.takeFloor();
  await radio.speak(35_000);
  assert.ok(radio.sentMs() >= 29_900 && radio.sentMs() <= 30_000);
  assert.deepEqual([radio.events().at(-1), radio.device.microphone.isOpen()], ['talk:stop', false]);
  assert.equal(radio.device.seen.buzzes, 1);
});

test('pressing while someone talks buzzes, says so, and opens no microphone', async () => {
  const radio = await createRadio();
  await radio.giveFloor(CAMPER);
  await radio.press();
  assert.deepEqual([radio.state().notice, radio.device.seen.buzzes], ['Someone is talking', 1]);
  assert.deepEqual([radio.events(), radio.device.microphone.isOpen()], [[], false]);
  await radio.camperSpeaks(3000);
  assert.deepEqual([radio.state().notice, radio.heardMs()], [null, 3000]);
});

test('the loser of a race for the floor sends nothing, and buzzes once the microphone is closed', async () => {
  const radio = await createRadio();
  const openAtBuzz = [];
  radio.device.haptics.buzz = () => openAtBuzz.push(radio.device.microphone.isOpen());
  await radio.press();
  await radio.speak(200);
  await radio.giveFloor(CAMPER);
  radio.server.emit('talk:busy', { userId: CAMPER });
  await radio.camperSpeaks(200);
  assert.deepEqual([radio.sentMs(), radio.heardMs(), openAtBuzz], [0, 200, [false]]);
  assert.deepEqual([radio.state().speakerId, radio.state().notice], [CAMPER, 'Someone is talking']);
});

test('a request that gets no answer gives up, and a late grant sends nothing', async () => {
  const radio = await createRadio();
  await radio.press();
  await radio.speak(2800);
  await radio.giveFloor(ME);
  assert.deepEqual(radio.events(), ['talk:start', 'talk:start', 'talk:start', 'talk:stop']);
  assert.deepEqual([radio.state().status, radio.state().notice], ['idle', 'No connection']);
});

for (const [userId, notice] of [
  [CAMPER, 'Someone is talking'],
  [null, 'No connection'],
]) {
  test(`a refusal naming ${userId} says "${notice}"`, async () => {
    const radio = await createRadio();
    await radio.press();
    radio.server.emit('talk:busy', { userId });
    await radio.speak(200);
    assert.deepEqual([radio.state().notice, radio.device.seen.buzzes, radio.sentMs()], [notice, 1, 0]);
  });
}

const INTERRUPTIONS = {
  'the app loses focus': ({ device }) => device.appState.setActive(false),
  'the phone locks': ({ device }) => device.lock(),
  'a call takes the microphone': ({ device }) => device.microphone.interrupt(),
  'the server takes the floor back': ({ server }) => server.emit('talk:stop', { userId: ME }),
};
for (const [what, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`field case: when ${what} mid-press, no more audio leaves`, async () => {
    const radio = await createRadio();
    await radio.takeFloor();
    await radio.speak(200);
    interrupt(radio);
    assert.equal(radio.device.microphone.isOpen(), false);
    await radio.speak(500);
    assert.deepEqual(
      [radio.sentMs(), radio.events().at(-1), radio.state().status],
      [200, 'talk:stop', 'idle'],
    );
  });
}

test('field case: offline mid-press for 120 s, nothing is queued for the reconnection', async () => {
  const radio = await createRadio();
  await radio.takeFloor();
  radio.socket.connected = false;
  await radio.speak(100);
  radio.talk.offline();
  await radio.press();
  await radio.speak(120_000);
  assert.deepEqual([radio.state().status, radio.state().notice], ['offline', 'No connection']);
  radio.socket.connected = true;
  await radio.attach();
  assert.deepEqual(
    [radio.events(), radio.state().status, radio.state().notice],
    [['talk:start'], 'idle', null],
  );
});

test('the first press asks for the microphone, and does not talk once the finger has lifted', async () => {
  const radio = await createRadio({ microphone: 'undetermined' });
  assert.equal(radio.device.microphone.isPrompting(), false);
  await radio.press();
  await radio.talk.release();
  radio.device.microphone.answerPrompt('granted');
  await radio.settle();
  assert.deepEqual([radio.state().microphone, radio.state().notice], ['granted', 'Hold to talk']);
  assert.deepEqual([radio.events(), radio.device.microphone.isOpen()], [[], false]);
});

test('a denied microphone still listens, and is checked again on returning from Settings', async () => {
  const radio = await createRadio({ microphone: 'denied' });
  await radio.press();
  await radio.giveFloor(CAMPER);
  await radio.camperSpeaks(100);
  assert.deepEqual([radio.state().microphone, radio.events(), radio.heardMs()], ['denied', [], 100]);
  radio.device.microphone.setAccess('granted');
  await radio.device.lock();
  await radio.device.unlock();
  await radio.settle();
  assert.equal(radio.state().microphone, 'granted');
});

test('a microphone that will not open says so, and takes no floor', async () => {
  const radio = await createRadio();
  radio.device.microphone.open = () => Promise.reject(new Error('held by another app'));
  await radio.press();
  assert.deepEqual([radio.state().status, radio.state().notice], ['idle', 'Microphone unavailable']);
  assert.deepEqual([radio.events(), radio.device.seen.buzzes], [[], 1]);
});
