import { randomUUID } from 'node:crypto';
import { MAX_PRESS_MS, MAX_SILENCE_MS } from '@convoy/core/trip/talk-limits';
import { steadyTime } from '../clock.js';

const LEASE_MS = MAX_SILENCE_MS;
const RENEW_EVERY_MS = 400;
const MAX_CHUNKS_BEFORE_GRANT = 16;

const holderOf = (userId) => `${userId} ${randomUUID()}`;
const userOf = (holder) => holder?.split(' ')[0] ?? null;

/**
 * Who may speak in one trip. The speaker's node holds a lease and renews it. Every node times the press for
 * itself, so the floor comes free also when the speaker's node dies.
 */
export function createFloor({ leaseKey, audience, cluster, clock, tellOthers }) {
  const steadyNow = steadyTime(clock);
  let claim = null;
  let press = null;

  const startMessage = () => ({
    userId: press.userId,
    maxMs: press.endsAt - steadyNow(),
    serverTime: steadyNow(),
  });
  const startForOthers = () => ({ type: 'talk:start', holder: press.holder, ...startMessage() });

  function begin({ userId, holder, maxMs, isLocal }) {
    const now = steadyNow();
    press = { userId, holder, isLocal, endsAt: now + maxMs, heardAt: now, timer: null };
    audience.announce('talk:start', { userId, maxMs, serverTime: now });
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

  async function request(userId) {
    if (press?.userId === userId) return audience.tell(userId, 'talk:start', startMessage());
    if (claim?.userId === userId) return void (claim.isReleased = false);
    const busyWith = press ?? claim;
    if (busyWith) return audience.tell(userId, 'talk:busy', { userId: busyWith.userId });

    const mine = { userId, holder: holderOf(userId), chunks: [], isReleased: false };
    claim = mine;
    const holder = await cluster.takeLease(leaseKey, mine.holder, LEASE_MS);
    if (claim !== mine) return cluster.dropLease(leaseKey, mine.holder);
    claim = null;
    if (holder !== mine.holder) return audience.tell(userId, 'talk:busy', { userId: userOf(holder) });

    // Holding the lease proves that any press heard of in the meantime is over.
    if (press) finish('released');
    begin({ userId, holder, maxMs: MAX_PRESS_MS, isLocal: true });
    tellOthers(startForOthers());
    for (const chunk of mine.chunks) speak(userId, chunk);
    if (mine.isReleased) finish('released');
  }

  function play(chunk) {
    press.heardAt = steadyNow();
    audience.stream('talk:audio', ({ userId }) => (userId === press.userId ? null : chunk));
  }

  function speak(userId, chunk) {
    if (press?.isLocal && press.userId === userId) {
      play(chunk);
      if (cluster.isShared)
        tellOthers({ type: 'talk:audio', holder: press.holder, chunk: chunk.toString('base64') });
    } else if (
      claim?.userId === userId &&
      !claim.isReleased &&
      claim.chunks.length < MAX_CHUNKS_BEFORE_GRANT
    ) {
      claim.chunks.push(chunk);
    }
  }

  function release(userId) {
    if (claim?.userId === userId) claim.isReleased = true;
    if (press?.isLocal && press.userId === userId) finish('released');
  }

  /** Takes the floor from someone who is no longer in the room, on this node or another. */
  function takeFrom(userId, reason) {
    if (claim?.userId === userId) claim = null;
    if (press?.userId === userId) finish(reason);
  }

  function hearOtherNode({ type, holder, userId, maxMs, chunk, reason }) {
    const isCurrent = press?.holder === holder;
    if (type === 'talk:audio' && isCurrent) play(Buffer.from(chunk, 'base64'));
    if (type === 'talk:stop' && isCurrent) finish(reason);
    if (type === 'talk:start' && !isCurrent && !press?.isLocal) {
      if (press) finish('interrupted');
      begin({ userId, holder, maxMs, isLocal: false });
    }
  }

  return {
    request,
    speak,
    release,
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
