import { isAbandoned, recordFixes, splitRecording, startRecording } from '@convoy/core/drives/recording';
import { defaultTitle } from '@convoy/core/drives/title';
import { driveTitle } from '@convoy/core/schemas/drive';
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../api/failure.js';
import { cutAtTripEnd } from '../drives/trip-end.js';
import { createListeners } from '../listeners.js';
import { writeMark } from '../storage/rows.js';
import { createSerialQueue } from '../serial-queue.js';
import { eraseRecording, readRecording, writeRecording } from './recording-rows.js';
import { createRunningMark } from './running-mark.js';
import { watchSilence } from './silence-watch.js';
import { createDriveWriter } from './drive-writer.js';

const NO_FIX_MS = 10_000;

// `fix` is the last one accepted. Once it is old, `noFix` is true and its speed is null.
const IDLE = { drive: null, fix: null, noFix: true, fuel: null, pausedBy: null, saveError: null };

const noLocation = () =>
  new ApiFailure({
    code: 'no_location',
    message: 'Location is not available. Check its setting and try again.',
  });

const nothingToFile = async () => ({ drive: null, message: null });

function progressOf({ drive, track }, vehicle) {
  const { distanceM, movingTimeS, topSpeedKmh } = track.metrics;
  const { currentLevel: level, pct, rangeKm, fuelType } = vehicle ?? {};
  return {
    drive: { ...drive, distanceM, movingTimeS, topSpeedKmh },
    fuel: vehicle && { level, pct, rangeKm, fuelType },
  };
}

/** Records one drive at a time, and runs the location task exactly while it does. */
export function createRecorder({
  device,
  account,
  database,
  location,
  tanks,
  driveList,
  onFinished,
  onError,
}) {
  const { clock } = device;
  const store = createStore(() => IDLE);
  const [fixListeners, pulseListeners] = [createListeners(), createListeners()];
  const enqueue = createSerialQueue();
  const runningMark = createRunningMark({ device, account });
  let writer = null;
  let silence = null;
  let fileLast = nothingToFile;

  const tryTo = async (step) => Promise.resolve().then(step).catch(onError);
  // A listener that throws is reported, and costs neither the others nor the recording a fix.
  const listenTo = (listeners) => (listener) =>
    listeners.add((news) => {
      try {
        listener(news);
      } catch (error) {
        onError(error);
      }
    });
  const afterStepsUnderWay = () => enqueue(() => {});
  const recheckAccess = () => tryTo(location.check);
  const show = (changes) =>
    store.setState({ ...progressOf(writer.recording(), tanks.vehicleAfter(writer.recording())), ...changes });

  function onSilence(silentMs) {
    const { fix, noFix } = store.getState();
    if (silentMs >= NO_FIX_MS && !noFix) store.setState({ noFix: true, fix: { ...fix, speedKmh: null } });
    return recheckAccess();
  }

  function load(recording, access) {
    writer = createDriveWriter(database, recording);
    silence = watchSilence(clock, onSilence);
    tryTo(() => device.keepAwake.hold());
    show({ pausedBy: access === 'granted' ? null : access });
  }

  function unload() {
    writer = null;
    silence?.stop();
    store.setState(IDLE);
  }

  const stopDevice = () =>
    Promise.all([tryTo(() => device.location.stop()), tryTo(() => device.keepAwake.release())]);

  async function flush(flushed) {
    const failure = await flushed.flush().then(
      () => null,
      (error) => error,
    );
    if (flushed !== writer || Boolean(failure) === Boolean(store.getState().saveError)) return;
    if (failure) onError(failure.cause ?? failure);
    store.setState({ saveError: failure?.message ?? null });
  }

  async function takeFixes(rawFixes) {
    const current = writer;
    if (!current) return Promise.all([enqueue(() => writer || stopDevice()), recheckAccess()]);
    const step = recordFixes(current.recording(), store.getState().pausedBy ? [] : rawFixes, clock.now());
    current.advance(step);
    if (step.fixes.length) {
      silence.heard();
      show({ fix: step.fixes[step.fixes.length - 1], noFix: false });
      tanks.follow(step.recording);
    }
    // A listener may end the drive, and the fixes up to then must be on their way to the disk before that.
    const saving = step.writes.length ? flush(current) : null;
    for (const fix of step.fixes) if (writer === current) fixListeners.tell(fix);
    pulseListeners.tell();
    await Promise.all([saving, silence.poke() ?? (rawFixes.length || recheckAccess())]);
    if (writer === current && current.isFull()) await tryTo(continueInNewDrive);
  }

  function endingOf(finished, how) {
    const { owner } = account.store.getState();
    return { ...how, ownerId: owner.id, vehicle: tanks.vehicleAfter(finished.recording()) };
  }

  /** Saves the open drive and opens another like it. Location runs on, and fixes wait their turn behind this. */
  function continueInNewDrive() {
    const full = writer;
    const { drive, crossings, hasMark } = full.recording();
    const now = Math.round(clock.now());
    const ending = endingOf(full, { save: true, stoppedAt: now });
    const next = { ...startRecording({ ...drive, id: device.randomId() }, now), crossings, hasMark };
    writer = null;
    return enqueue(async () => {
      try {
        await full.finish(ending);
        writer = createDriveWriter(database, next);
      } finally {
        writer ??= full;
      }
      await flush(writer);
      await onFinished();
    });
  }

  /** Files the drive once. If the disk refuses, the next `finish`, `start` or return to the app tries again. */
  function fileOnce(finished, how) {
    const ending = endingOf(finished, how);
    let outcome = null;
    return async () => {
      if (outcome) return outcome;
      outcome = await finished.finish(ending);
      await onFinished();
      return outcome;
    };
  }

  async function begin({ vehicleId = null, tripId = null, title }) {
    if (writer?.recording().drive.tripId === tripId) return;
    if (writer)
      throw new ApiFailure({ code: 'already_driving', message: 'Finish your current drive first.' });
    if ((await location.check()) !== 'granted') throw noLocation();
    await fileLast();
    await driveList.saveUnreviewed();
    const drive = {
      id: device.randomId(),
      tripId,
      vehicleId,
      title: driveTitle.safeParse(title).data ?? defaultTitle({ tripId }),
    };
    const recording = { ...startRecording(drive, Math.round(clock.now())), hasMark: await runningMark.set() };
    await database.write(async (sql) => {
      await writeRecording(sql, recording);
      if (vehicleId) await writeMark(sql, 'lastUsedId', vehicleId);
    });
    // Fixes wait their turn behind this, so none is lost and none sees a drive that may not start.
    try {
      await device.location.start();
    } catch (error) {
      onError(error);
      await Promise.all([stopDevice(), tryTo(runningMark.remove), database.write(eraseRecording)]);
      throw noLocation();
    }
    await tanks.refresh();
    load(recording, location.store.getState().access);
  }

  function finishOpen(how) {
    const stopped = Promise.all([stopDevice(), tryTo(runningMark.remove)]);
    fileLast = fileOnce(writer, { ...how, stoppedAt: clock.now() });
    unload();
    return enqueue(() => Promise.all([fileLast(), stopped]).then(([outcome]) => outcome));
  }

  function finish({ save = true } = {}) {
    if (writer) return finishOpen({ save });
    return afterStepsUnderWay().then(() => (writer ? finishOpen({ save }) : enqueue(() => fileLast())));
  }

  async function cutFiled(tripEnd) {
    await fileLast();
    if (!tripEnd) return null;
    const cut = await database.write((sql) => cutAtTripEnd(sql, tripEnd));
    await onFinished();
    return cut;
  }

  /**
   * Saves the open drive if it is this trip's. Given when the trip ended, by the phone's clock, what was
   * driven since then becomes the solo `laterDrive`.
   */
  async function finishTrip(tripId, { endedAt } = {}) {
    const tripEnd = endedAt != null && { tripId, endedAt: Math.round(endedAt), randomId: device.randomId };
    const isOpen = () => writer?.recording().drive.tripId === tripId;
    if (!isOpen()) await afterStepsUnderWay();
    const outcome = await (isOpen() ? finishOpen({ save: true, tripEnd }) : enqueue(() => cutFiled(tripEnd)));
    return { drive: null, message: null, laterDrive: null, ...outcome };
  }

  const wasStopped = async (recording) => recording.hasMark && runningMark.wasRemoved();

  async function resume() {
    const recording = await database.read(readRecording);
    if (recording && (isAbandoned(recording, clock.now()) || (await wasStopped(recording)))) {
      const how = { save: true, stoppedAt: recording.lastFixAt };
      fileLast = fileOnce(createDriveWriter(database, recording), how);
      await Promise.all([tryTo(runningMark.remove), tryTo(fileLast)]);
    } else if (recording) {
      const access = await location.check().catch(() => 'granted');
      load(recording, access);
      if (access === 'granted') await tryTo(() => device.location.start());
    }
    if (!writer) await stopDevice();
  }

  const subscriptions = [
    tanks.store.subscribe(() => writer && show()),
    device.appState.onChange((active) => void (active && enqueue(() => tryTo(fileLast)))),
    location.store.subscribe(({ access }) => {
      if (!writer) return;
      const wasPaused = store.getState().pausedBy !== null;
      store.setState({ pausedBy: access === 'granted' ? null : access });
      if (wasPaused && access === 'granted') enqueue(() => writer && device.location.start()).catch(onError);
    }),
  ];

  return {
    store,
    onFix: listenTo(fixListeners),
    onPulse: listenTo(pulseListeners),
    start: (drive = {}) => enqueue(() => begin(drive)),
    finish,
    finishTrip,

    takeFixes: (rawFixes) =>
      writer ? takeFixes(rawFixes) : afterStepsUnderWay().then(() => takeFixes(rawFixes)),
    resume: () => enqueue(resume),

    async splitLeg() {
      if (!writer) return;
      writer.advance(splitRecording(writer.recording(), Math.round(clock.now())));
      await flush(writer);
    },

    /** Names the ferries and car trains on the route, on which the car uses no fuel. */
    setCrossings(crossings) {
      if (!writer || JSON.stringify(crossings) === JSON.stringify(writer.recording().crossings)) return;
      writer.advance({ recording: { ...writer.recording(), crossings }, writes: [] });
    },

    /** The account is closing: an open drive is saved for it. */
    async close() {
      await tryTo(finish);
      fileLast = nothingToFile;
    },

    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      silence?.stop();
    },
  };
}
