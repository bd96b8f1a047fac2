import { randomUUID } from 'node:crypto';
import { MAX_PRESS_MS, MAX_SILENCE_MS } from '@convoy/core/trip/talk-limits';
import { FIRST_PROTOCOL } from '@convoy/core/wire/protocol';
import { steadyTime } from '../clock.js';

const LEASE_MS = MAX_SILENCE_MS;
const RENEW_EVERY_MS = 400;
const MAX_CHUNKS_BEFORE_GRANT = 16;

const holderOf = (userId) => `${userId} ${randomUUID()}`;
const userOf = (holder) => holder?.split(' ')[0] ?? null;

// Audio is `{wide?, narrow?}`: one stretch of speech as a chunk in either band, or in both.
const mapBands = ({ wide, narrow }, change) => ({
  wide: wide && change(wide),
  narrow: narrow && change(narrow),
});

/**
 * Who may speak in one trip. The speaker's node holds a lease and renews it. Every node times the press for
 * itself, so the floor comes free also when the speaker's node dies.
 */
export function createFloor({ leaseKey, audience, cluster, clock, tellOthers }) {
  const steadyNow = steadyTime(clock);
  const narrowListeners = new Set();
  let claim = null;
  let press = null;

  const startMessage = () => ({
    userId: press.userId,
    maxMs: press.endsAt - steadyNow(),
    serverTime: steadyNow(),
  });
  const startForOthers = () => ({
    type: 'talk:start',
    holder: press.holder,
    canNarrow: press.canNarrow,
    ...startMessage(),
  });

  const isNarrowWanted = () => [...narrowListeners].some((userId) => userId !== press.userId);

  /** The relay cannot make a narrow-band copy without decoding, so the speaker's phone does. */
  function askForNarrow() {
    if (press.isLocal) tellSpeaker('talk:narrow', true);
    else tellOthers({ type: 'talk:narrow', holder: press.holder });
  }

  function tellSpeaker(event, payload) {
    if (press.canNarrow) audience.tell(press.userId, event, payload);
  }

  function begin({ maxMs, ...speaker }) {
    const now = steadyNow();
    press = { ...speaker, beganAt: now, endsAt: now + maxMs, heardAt: now, timer: null };
    if (isNarrowWanted()) askForNarrow();
    audience.announce('talk:start', { userId: press.userId, maxMs, serverTime: now });
    scheduleCheck(now);
  }

  function finish(reason) {
    const { userId, holder, isLocal, timer } = press;
    press = null;
    clock.clearTimeout(timer);
    audience.announce('talk:stop', { userId, reason });
    if (!isLocal) return;
    tellOthers({ type: 'talk:stop', holder, reason });
    cluster.dropLease(leaseKey, holder);
  }

  function scheduleCheck(now) {
    const at = Math.min(press.endsAt, press.heardAt + MAX_SILENCE_MS, now + RENEW_EVERY_MS);
    press.timer = clock.setTimeout(check, at - now);
  }

  async function check() {
    const now = steadyNow();
    if (now >= press.endsAt) return finish('time_limit');
    if (now - press.heardAt >= MAX_SILENCE_MS) return finish('silence');
    scheduleCheck(now);
    const checked = press;
    if (!checked.isLocal || (await cluster.renewLease(leaseKey, checked.holder, LEASE_MS))) return;
    if (press === checked) finish('interrupted');
  }

  /** A phone repeats its request until the grant reaches it, which on a slow link outlasts the silence allowed. */
  function grantAgain() {
    audience.tell(press.userId, 'talk:start', startMessage());
    if (!press.isLocal) return;
    press.heardAt = steadyNow();
    tellOthers(startForOthers());
  }

  async function request(userId) {
    if (press?.userId === userId) return grantAgain();
    if (claim?.userId === userId) return void (claim.isReleased = false);
    const busyWith = press ?? claim;
    if (busyWith) return audience.tell(userId, 'talk:busy', { userId: busyWith.userId });

    const mine = { userId, holder: holderOf(userId), audio: [], isReleased: false };
    claim = mine;
    const holder = await cluster.takeLease(leaseKey, mine.holder, LEASE_MS);
    if (claim !== mine) return cluster.dropLease(leaseKey, mine.holder);
    claim = null;
    if (holder !== mine.holder) return audience.tell(userId, 'talk:busy', { userId: userOf(holder) });

    // Holding the lease proves that any press heard of in the meantime is over.
    if (press) finish('released');
    const canNarrow = audience.protocolOf(userId) > FIRST_PROTOCOL;
    begin({ userId, holder, maxMs: MAX_PRESS_MS, canNarrow, isLocal: true });
    tellOthers(startForOthers());
    for (const audio of mine.audio) speak(userId, audio);
    if (mine.isReleased) finish('released');
  }

  /** Each chunk is stamped with its time into the press, from which a phone tells how its own link is doing. */
  function play({ wide, narrow }) {
    press.heardAt = steadyNow();
    const relayedMs = press.heardAt - press.beganAt;
    const best = [wide ?? narrow, relayedMs];
    // Wide band would only lengthen a weak link's queue, so it waits for the copy, if the speaker can make one.
    const smallest = narrow ? [narrow, relayedMs] : press.canNarrow ? null : best;
    audience.stream('talk:audio', ({ userId, protocol }) => {
      if (userId === press.userId) return null;
      if (protocol === FIRST_PROTOCOL) return best[0];
      return narrowListeners.has(userId) ? smallest : best;
    });
    return relayedMs;
  }

  /** A bare chunk is wide band. */
  function speak(userId, sent) {
    const audio = Buffer.isBuffer(sent) ? { wide: sent } : sent;
    if (press?.isLocal && press.userId === userId) {
      tellSpeaker('talk:relayed', play(audio));
      if (!cluster.isShared) return;
      const texts = mapBands(audio, (chunk) => chunk.toString('base64'));
      tellOthers({ type: 'talk:audio', holder: press.holder, audio: texts });
    } else if (
      claim?.userId === userId &&
      !claim.isReleased &&
      claim.audio.length < MAX_CHUNKS_BEFORE_GRANT
    ) {
      claim.audio.push(audio);
    }
  }

  function release(userId) {
    if (claim?.userId === userId) claim.isReleased = true;
    if (press?.isLocal && press.userId === userId) finish('released');
  }

  function chooseBand(userId, isNarrow) {
    if (!isNarrow) return void narrowListeners.delete(userId);
    const wasWanted = press && isNarrowWanted();
    narrowListeners.add(userId);
    if (press && !wasWanted && isNarrowWanted()) askForNarrow();
  }

  /** Takes the floor from someone who is no longer in the room, on this node or another. */
  function takeFrom(userId, reason) {
    narrowListeners.delete(userId);
    if (claim?.userId === userId) claim = null;
    if (press?.userId === userId) finish(reason);
  }

  function hearOtherNode({ type, holder, userId, maxMs, canNarrow, audio, reason }) {
    const isCurrent = press?.holder === holder;
    if (type === 'talk:audio' && isCurrent) play(mapBands(audio, (text) => Buffer.from(text, 'base64')));
    if (type === 'talk:narrow' && isCurrent && press.isLocal) askForNarrow();
    if (type === 'talk:start' && isCurrent) press.heardAt = steadyNow();
    if (type === 'talk:stop' && isCurrent) finish(reason);
    if (type === 'talk:start' && !isCurrent && !press?.isLocal) {
      if (press) finish('interrupted');
      begin({ userId, holder, maxMs, canNarrow, isLocal: false });
    }
  }

  return {
    request,
    speak,
    release,
    chooseBand,
    takeFrom,
    hearOtherNode,
    speakerId: () => press?.userId ?? null,
    /** For a phone that joins. It judges the age of each later `talk:start` from this `serverTime`. */
    state: () => ({ speakerId: press?.userId ?? null, serverTime: steadyNow() }),

    /** For a node that has opened the room in the middle of a press. */
    repeatToOthers() {
      if (press?.isLocal) tellOthers(startForOthers());
    },

    close(reason) {
      claim = null;
      if (press) finish(reason);
    },
  };
}
