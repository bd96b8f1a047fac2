import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STAY_NARROW_MS } from '@convoy/core/audio/band';
import { startShapedConvoy } from './shaped-convoy.js';
import { talkOf } from '../support/fleet.js';

const WEAK = { kbitS: 40, roundTripMs: 300 };
const GOOD = { kbitS: 1000, roundTripMs: 50 };
const PRESS_MS = 3000;
const [NARROW_KBIT_S, WIDE_KBIT_S] = [30, 64];

/** A car on `shape`, and two on good links. */
async function convoyWith(t, shape) {
  const convoy = await startShapedConvoy(t, 3);
  convoy.crew.forEach((car, index) => car.link.shape(index === 0 ? shape : GOOD));
  return convoy;
}

function watchTalk(car) {
  const states = [];
  car.convoy.talk.store.subscribe((state) => states.push(state));
  return states;
}

test('at 40 kbit/s a listener hears the first press, and falls back alone until the link is better', async (t) => {
  const { crew, talk, run } = await convoyWith(t, WEAK);
  const states = watchTalk(crew[1]);
  const [first] = await talk(crew[1], PRESS_MS);
  assert.ok(first.share >= 0.9, `heard ${first.share}`);

  const [weak, , good] = await talk(crew[1], PRESS_MS);
  assert.deepEqual([weak.share, good.share], [1, 1]);
  assert.ok(weak.down <= NARROW_KBIT_S && good.down > WIDE_KBIT_S, `${weak.down} and ${good.down} kbit/s`);
  assert.ok(!states.some(({ isWeak }) => isWeak));

  crew[0].link.shape(GOOD);
  await run(STAY_NARROW_MS);
  await talk(crew[1], 500);
  const [better] = await talk(crew[1], 2000);
  assert.ok(better.share === 1 && better.down > WIDE_KBIT_S);
});

test('at 40 kbit/s a speaker is heard from the first press, and is told that the signal is weak', async (t) => {
  const { crew, talk } = await convoyWith(t, WEAK);
  const states = watchTalk(crew[0]);
  const [, first] = await talk(crew[0], PRESS_MS);
  assert.ok(first.share >= 0.9, `heard ${first.share}`);
  assert.ok(states.some(({ status, isWeak }) => status === 'talking' && isWeak));

  const [speaker, listener] = await talk(crew[0], PRESS_MS);
  assert.equal(listener.share, 1);
  assert.ok(speaker.up <= NARROW_KBIT_S, `${speaker.up} kbit/s`);

  const [, other, good] = await talk(crew[1], 2000);
  assert.ok(other.up > WIDE_KBIT_S && good.down > WIDE_KBIT_S && good.share === 1, 'the others stay wide');
});

test('a press goes on after a 2 s stall of the speaker, with the words said during it', async (t) => {
  const { crew, talk, speak } = await convoyWith(t, { kbitS: 200, roundTripMs: 300 });
  const [, listener] = await talk(crew[0], 6000, async () => {
    await speak(crew[0], 2000);
    crew[0].link.stall();
    await speak(crew[0], 2000);
    assert.deepEqual([talkOf(crew[0]).isWeak, talkOf(crew[1]).status], [true, 'idle']);
    crew[0].link.resume();
    await speak(crew[0], 2000);
    assert.deepEqual([talkOf(crew[0]).status, talkOf(crew[1]).status], ['talking', 'listening']);
  });
  assert.deepEqual([listener.share, crew[0].device.seen.buzzes], [1, 0]);
});

test('a speaker whose floor was taken during a stall is told so, and is not heard over the other', async (t) => {
  const { crew, speak, run } = await convoyWith(t, GOOD);
  crew[0].convoy.talk.press();
  await speak(crew[0], 1000);
  crew[0].link.stall();
  await speak(crew[0], 1700);
  crew[1].convoy.talk.press();
  await speak(crew[0], 300);
  const { samples } = crew[2].device.player.heard;
  crew[0].link.resume();
  await speak(crew[0], 500);
  await run(100);
  assert.deepEqual([talkOf(crew[0]).speakerId, crew[0].device.seen.buzzes], [crew[1].userId, 1]);
  assert.deepEqual(
    [crew[0].device.microphone.isOpen(), crew[2].device.player.heard.samples],
    [false, samples],
  );
});

test('a listener hears on after a 2 s stall, and stays in wide band', async (t) => {
  const { crew, talk, speak } = await convoyWith(t, { kbitS: 1000, roundTripMs: 300 });
  const [listener] = await talk(crew[1], 6000, async () => {
    await speak(crew[1], 2000);
    crew[0].link.stall();
    await speak(crew[1], 2000);
    crew[0].link.resume();
    await speak(crew[1], 2000);
  });
  assert.ok(listener.share > 4 / 6 && listener.down > WIDE_KBIT_S, JSON.stringify(listener));
});

test('voice works both ways over a 2 s round trip, even for a single word', async (t) => {
  const { crew, talk, run } = await convoyWith(t, { kbitS: 200, roundTripMs: 2000 });
  const states = watchTalk(crew[0]);
  for (const ms of [PRESS_MS, 500]) {
    assert.equal((await talk(crew[0], ms))[1].share, 1);
    await run(1000);
  }
  assert.equal((await talk(crew[1], PRESS_MS))[0].share, 1);
  assert.deepEqual([states.filter(({ notice }) => notice), crew[0].device.seen.buzzes], [[], 0]);
});

for (const [when, talkedMs] of [
  ['before a press', 0],
  ['in a press', 1000],
]) {
  test(`a dead zone that begins ${when} is told within 3 s, and nothing said in it is played later`, async (t) => {
    const { crew, speak, run } = await convoyWith(t, { kbitS: 200, roundTripMs: 300 });
    const [speaker, listener] = crew;
    const states = watchTalk(speaker);
    if (talkedMs === 0) speaker.link.stall();
    speaker.convoy.talk.press();
    await speak(speaker, talkedMs);
    speaker.link.stall();
    await speak(speaker, 3000);
    const { notice, isUnanswered } = talkOf(speaker);
    assert.deepEqual([notice, isUnanswered, speaker.device.seen.buzzes], ['No connection', true, 1]);
    assert.equal(speaker.device.microphone.isOpen(), false);
    assert.equal(
      states.some(({ status }) => status === 'talking'),
      talkedMs > 0,
    );

    await run(3000);
    assert.ok(talkOf(speaker).isUnanswered, 'the button does not look ready again');
    const { samples } = listener.device.player.heard;
    speaker.link.resume();
    await run(2000);
    assert.deepEqual([talkOf(speaker).status, talkOf(speaker).isUnanswered], ['idle', false]);
    assert.deepEqual([talkOf(listener).status, listener.device.player.heard.samples], ['idle', samples]);
  });
}

test('a speaker who lets go just after entering a dead zone is told that the end was not sent', async (t) => {
  const { crew, talk, speak } = await convoyWith(t, GOOD);
  await talk(crew[0], 1500, async () => {
    await speak(crew[0], 1000);
    crew[0].link.stall();
    await speak(crew[0], 500);
  });
  assert.deepEqual([talkOf(crew[0]).notice, crew[0].device.seen.buzzes], ['No connection', 1]);
});

for (const backS of [5, 60]) {
  test(`the server's clock set back ${backS} s changes nothing in voice`, async (t) => {
    const { fleet, crew, talk, speak, run } = await convoyWith(t, GOOD);
    const { now } = fleet.clock;
    const [, during] = await talk(crew[0], 2000, async () => {
      await speak(crew[0], 1000);
      fleet.clock.now = () => now() - backS * 1000;
      for (const car of crew) car.device.clock.setOffset(backS * 1000);
      await speak(crew[0], 1000);
    });
    const [after] = await talk(crew[1], 1000);
    assert.deepEqual([during.share, after.share], [1, 1]);

    crew[2].goOffline();
    await crew[2].goOnline();
    await run(3000);
    assert.equal((await talk(crew[1], 1000))[2].share, 1, 'for a phone that joins afterwards too');
  });
}

test('the end cuts a slowed press at once, with all that its speaker had yet to send', async (t) => {
  const { fleet, crew, speak } = await convoyWith(t, GOOD);
  const [leader, speaker, listener] = crew;
  speaker.link.shape({ kbitS: 40, roundTripMs: 2000 });
  speaker.convoy.talk.press();
  await speak(speaker, 4000);
  assert.ok(listener.device.player.isOpen());

  await fleet.server.call('POST', `/trips/${leader.trip().id}/end`, { token: leader.convoy.api.token() });
  await speak(speaker, 100);
  const { samples } = listener.device.player.heard;
  assert.equal(listener.device.player.isOpen(), false);
  await speak(speaker, 1100);
  const sentCount = speaker.sent.length;
  await speak(speaker, 3000);
  assert.deepEqual([talkOf(speaker).status, speaker.device.microphone.isOpen()], ['closed', false]);
  assert.deepEqual([speaker.sent.length, listener.device.player.heard.samples], [sentCount, samples]);
});
