import { east, eventually, setUpApp, START } from '../support/app';
import { notificationsShown } from '../support/fakes/alerts';
import { playOut } from '../support/fakes/audio-api';
import { deliverFixes, position } from '../support/fakes/location';
import { runTask } from '../support/fakes/tasks';
import { isMusicDucked, isRecording, phone, setAppState, setInCall, setLocked } from '../support/phone';
import { setUpScreens } from '../support/screens';

const app = setUpApp();
const openApp = setUpScreens();

const speech = () => new Float32Array(1600).fill(0.1);

async function openLiveTrip(convoy) {
  const screen = openApp();
  await screen.act(() => deliverFixes([{ ...east(1000), speedKmh: 0 }]));
  await screen.layOutUntil('talk-button');
  await eventually(() => expect(convoy.live.store.getState().connection).toBe('online'));
  return screen;
}

async function followCamper() {
  const { convoy, vehicleId } = await app.signUp();
  await convoy.live.start(await convoy.trips.join({ code: await app.startTrip(), vehicleId }));
  return { convoy, screen: await openLiveTrip(convoy) };
}

async function press(screen) {
  screen.fireEvent(await screen.button('Hold to talk'), 'responderGrant');
  await screen.sees(/\d+ s left/);
  await eventually(() => expect(isRecording()).toBe(true));
}

describe('a phone call', () => {
  test('during a press closes the microphone and frees the channel, and talking works after it', async () => {
    const { screen } = await followCamper();
    await press(screen);
    const microphone = phone.streams.at(-1);
    microphone.fill(speech());
    await eventually(async () => expect(await app.ask('heardSamples')).toBe(1600));

    await screen.act(() => setInCall(true));
    microphone.fill(speech());
    await eventually(async () => expect(await app.ask('talkStatus')).toBe('idle'));
    expect([isRecording(), await app.ask('heardSamples')]).toEqual([false, 1600]);

    await screen.act(() => setInCall(false));
    screen.fireEvent(screen.getByTestId('talk-button'), 'responderRelease');
    await press(screen);
    phone.streams.at(-1).fill(speech());
    await eventually(async () => expect(await app.ask('heardSamples')).toBe(3200));
  });

  test('while listening silences that speaker and the next, and the channel is heard after it', async () => {
    const { screen } = await followCamper();
    await app.ask('press');
    await app.ask('say');
    await screen.button('Camper is talking');
    await eventually(() => expect(playOut().length).toBeGreaterThan(0));

    await screen.act(() => setInCall(true));
    for (const step of ['say', 'release']) await app.ask(step);
    await screen.button('Hold to talk');
    for (const step of ['press', 'say']) await app.ask(step);
    await screen.button('Camper is talking');
    await app.ask('release');
    await screen.button('Hold to talk');
    expect([playOut(), isMusicDucked()]).toEqual([[], false]);

    await screen.act(() => setInCall(false));
    await app.ask('speak');
    await eventually(() => expect(playOut().length).toBeGreaterThan(0));
  });
});

test('a microphone that is refused at the first press disables talking, until it is allowed in Settings', async () => {
  Object.assign(phone, { microphone: 'undetermined', microphoneAnswer: 'denied' });
  const { screen } = await followCamper();
  screen.fireEvent(screen.getByTestId('talk-button'), 'responderGrant');
  await screen.sees('Mic is off');
  screen.fireEvent(screen.getByTestId('talk-button'), 'responderRelease');
  expect([phone.dialogs, isRecording()]).toEqual([['microphone'], false]);

  await screen.act(() => setAppState('background'));
  phone.microphone = 'granted';
  await screen.act(() => setAppState('active'));
  await press(screen);
});

test('location that is reduced mid-trip brings the banner with Open Settings', async () => {
  const { screen } = await followCamper();
  await screen.act(() => setAppState('background'));
  phone.precise = false;
  await screen.act(() => setAppState('active'));
  await screen.tap('Open Settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
});

test("the leader's End stops a locked phone's location and voice, tells its driver, and leads to the summary", async () => {
  const { convoy, screen } = await followCamper();
  await screen.act(() => setLocked(true));
  await app.ask('endTrip');
  await eventually(() => {
    expect([phone.locationTask, phone.app.awake, isMusicDucked()]).toEqual([null, false, false]);
    expect(notificationsShown()).toEqual([expect.stringMatching(/ended/)]);
    expect(phone.scheduled.size).toBe(0);
  });
  expect(convoy.talk.store.getState().status).toBe('closed');

  await screen.act(() => setLocked(false));
  await screen.sees(/Trip ended. Sharing and voice are off/);
  expect(screen.queryByTestId('talk-button')).toBeNull();
});

test('an End made offline reaches the others from the background, after the app was killed', async () => {
  phone.lastPosition = position(START);
  const { convoy, vehicleId } = await app.signUp();
  const trip = await convoy.trips.create({
    name: 'Sunday run',
    vehicleId,
    stops: [{ label: 'Lake', ...east(30_000) }],
  });
  await convoy.live.start(trip);
  await app.ask('joinTrip', { code: trip.inviteCode, at: east(500) });
  const screen = await openLiveTrip(convoy);

  await screen.act(() => app.setSignal(false));
  await screen.tap('Trip menu');
  await screen.tap('End trip');
  await screen.tap(/^End/);
  await screen.sees(/The others have not been told that you ended Sunday run/);
  await eventually(() =>
    expect([phone.locationTask, phone.backgroundTask]).toEqual([null, expect.any(String)]),
  );
  await screen.act(() => setLocked(true));
  screen.unmount();
  await app.quit();

  // The system wakes it too early, and again when the signal is back.
  const { BackgroundTaskResult } = require('expo-background-task');
  const wake = () => app.launch({ frozenTimers: true }) && runTask(phone.backgroundTask);
  expect(await wake()).toBe(BackgroundTaskResult.Failed);
  await app.quit();
  await app.setSignal(true);
  expect(await app.ask('outcome')).toBeNull();
  expect(await wake()).toBe(BackgroundTaskResult.Success);

  await eventually(async () => expect(await app.ask('outcome')).toBe('ended'));
  await eventually(() => expect([phone.backgroundTask, phone.locationTask]).toEqual([null, null]));
});
