import { BAND_START } from '@convoy/core/audio/band';
import { measureStall } from '@convoy/core/audio/stall';
import { MAX_PRESS_MS } from '@convoy/core/trip/talk-limits';
import { createStore } from 'zustand/vanilla';
import { createListener } from './listener.js';
import { startPress } from './press.js';

const BUSY = 'Someone is talking';
const OFFLINE = 'No connection';
const HOLD = 'Hold to talk';
const NOTICES = {
  busy: BUSY,
  unanswered: OFFLINE,
  unavailable: OFFLINE,
  microphoneFailed: 'Microphone unavailable',
  tooShort: HOLD,
};
// The driver is not looking at the screen, and would otherwise go on talking to nobody.
const BUZZING_OUTCOMES = [
  'busy',
  'unanswered',
  'unavailable',
  'microphoneFailed',
  'timeUp',
  'floorLost',
  'offline',
];
const NOTICE_MS = 2500;
const SPEAKER_GONE_MS = 2000;
const NOBODY = { speakerId: null, endsAt: null, isWeak: false, isReleased: false };

/**
 * The push-to-talk channel of one phone. The server decides who has the floor.
 *
 * Its store has `status` (`closed`, `offline`, `idle`, `requesting`, `talking` or `listening`), `speakerId`,
 * `endsAt`, `microphone` (the permission) and `notice`. `isWeak` says that my press is slowed or in narrow
 * band, `isReleased` that its end is still on its way, and `isUnanswered` that the server has not been heard
 * from since a press got no answer.
 */
export function createTalk({ device }) {
  const { clock } = device;
  const store = createStore(() => ({
    status: 'closed',
    ...NOBODY,
    microphone: 'undetermined',
    notice: null,
    isUnanswered: false,
  }));
  const { getState, setState } = store;
  const listener = createListener(device, (isNarrow) => room?.send('talk:narrow', isNarrow));
  // What one press learns of the way up to the server is kept for the next. It is seldom faster than the way down.
  const uplink = { band: BAND_START, isDownlinkNarrow: listener.isNarrow };
  let room = null;
  let press = null;
  let microphoneClosed = Promise.resolve();
  let pressedAgain = false;
  let noticeTimer;
  let speakerTimer;

  function showNotice(notice) {
    clock.clearTimeout(noticeTimer);
    setState({ notice });
    if (notice) noticeTimer = clock.setTimeout(() => setState({ notice: null }), NOTICE_MS);
  }

  const checkMicrophone = () =>
    device.microphone.access().then(
      (microphone) => setState({ microphone }),
      () => {},
    );

  async function prepareMicrophone(isWanted) {
    await microphoneClosed;
    if (getState().microphone !== 'granted' && isWanted()) {
      setState({ microphone: await device.microphone.request() });
    }
    return getState().microphone === 'granted';
  }

  function onPressEnd(outcome, closed) {
    press = null;
    microphoneClosed = closed;
    // iOS mutes haptics while it records.
    if (BUZZING_OUTCOMES.includes(outcome)) closed.then(() => device.haptics.buzz());
    if (outcome === 'microphoneFailed') checkMicrophone();
    const again = pressedAgain && outcome === 'sent';
    pressedAgain = false;
    if (!room) return;
    setState({ status: 'idle', ...NOBODY, isUnanswered: outcome === 'unanswered' });
    showNotice(NOTICES[outcome] ?? null);
    if (again) beginPress();
  }

  function beginPress() {
    clock.clearTimeout(speakerTimer);
    listener.cut();
    const started = startPress({
      device,
      uplink,
      send: room.send,
      prepare: () => prepareMicrophone(() => press === started),
      onChange: setState,
      onEnd: onPressEnd,
    });
    press = started;
    showNotice(null);
    setState({ status: 'requesting', ...NOBODY });
  }

  function listenTo(speakerId, beganAtMs, maxMs = MAX_PRESS_MS) {
    press?.abort(press.wasGranted() ? 'floorLost' : 'busy');
    listener.begin(beganAtMs);
    clock.clearTimeout(speakerTimer);
    speakerTimer = clock.setTimeout(stopListening, maxMs + SPEAKER_GONE_MS);
    setState({ status: 'listening', speakerId, endsAt: beganAtMs === null ? null : clock.now() + maxMs });
  }

  function stopListening() {
    clock.clearTimeout(speakerTimer);
    listener.finish();
    setState({ status: 'idle', ...NOBODY });
  }

  const socketHandlers = {
    'talk:start'({ userId, maxMs = MAX_PRESS_MS, serverTime }) {
      const { link, stalledMs } = measureStall(room.link, serverTime, clock.monotonic());
      room.link = link;
      if (userId !== room.userId) return listenTo(userId, clock.monotonic() - stalledMs, maxMs);
      if (!press?.isAsking()) return;
      setState({ status: 'talking', speakerId: userId, endsAt: getState().endsAt ?? clock.now() + maxMs });
      press?.grant(maxMs);
    },
    'talk:stop'({ userId, reason }) {
      if (userId !== getState().speakerId) return;
      if (press) press.loseFloor(reason);
      else stopListening();
    },
    // With no speaker named, the server could not reach whatever holds its floors.
    'talk:busy': ({ userId }) => press?.isAsking() && press.abort(userId ? 'busy' : 'unavailable'),
    'talk:audio': listener.hear,
    'talk:relayed': (relayedMs) => press?.relayed(relayedMs),
    'talk:narrow': () => press?.addNarrowCopy(),
  };

  function onAnyMessage() {
    if (getState().isUnanswered) setState({ isUnanswered: false });
  }

  function onAppState() {
    if (device.appState.isActive()) checkMicrophone();
    else press?.abort('interrupted');
  }

  function leaveRoom(outcome) {
    if (!room) return;
    const { socket, stopWatchingApp } = room;
    room = null;
    for (const [event, handler] of Object.entries(socketHandlers)) socket.off(event, handler);
    socket.offAny(onAnyMessage);
    stopWatchingApp();
    clock.clearTimeout(speakerTimer);
    clock.clearTimeout(noticeTimer);
    press?.abort(outcome);
    listener.cut();
  }

  function close() {
    leaveRoom('closed');
    listener.duck(false);
    setState({ status: 'closed', ...NOBODY, notice: null });
  }

  return {
    store,
    close,
    dispose: close,
    duck: listener.duck,

    attach({ socket, userId, speakerId, serverTime }) {
      leaveRoom('offline');
      const { link } = measureStall(null, serverTime, clock.monotonic());
      // socket.io would keep what is emitted offline and send it after reconnecting.
      const send = (...message) => socket.connected && socket.emit(...message);
      room = { socket, send, userId, link, stopWatchingApp: device.appState.onChange(onAppState) };
      for (const [event, handler] of Object.entries(socketHandlers)) socket.on(event, handler);
      socket.onAny(onAnyMessage);
      if (listener.isNarrow()) send('talk:narrow', true);
      setState({ status: 'idle', ...NOBODY, notice: null, isUnanswered: false });
      if (speakerId && speakerId !== userId) listenTo(speakerId, null);
      checkMicrophone();
    },

    offline() {
      leaveRoom('offline');
      setState({ status: 'offline', ...NOBODY, notice: OFFLINE });
    },

    press() {
      if (!room || !device.appState.isActive()) return;
      if (press) pressedAgain = press.isReleased();
      // A speaker who has gone quiet may have gone for good, so then the server is asked.
      else if (listener.silentForMs() > SPEAKER_GONE_MS) beginPress();
      else {
        showNotice(BUSY);
        device.haptics.buzz();
      }
    },

    async release() {
      pressedAgain = false;
      if (press) setState({ isReleased: true });
      await press?.release();
    },
  };
}
