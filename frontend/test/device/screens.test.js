import { east, eventually, setUpApp } from '../support/app';
import { deliverFixes, position } from '../support/fakes/location';
import { isIos, isRecording, phone, setAppState } from '../support/phone';
import { PATIENT, setUpScreens } from '../support/screens';

const app = setUpApp();
const openApp = setUpScreens();

test('field case: the whole code 012345 arriving in one change fills six boxes and is submitted once', async () => {
  const { account } = app.launch();
  const verifyCode = jest.spyOn(account, 'verifyCode').mockReturnValue(new Promise(() => {}));
  const screen = openApp();
  screen.fireEvent.changeText(
    await screen.findByLabelText('E-mail address', {}, PATIENT),
    'leader@example.test',
  );
  await screen.tap('E-mail me a code instead');
  const boxes = () => screen.findAllByLabelText('Code digit', {}, PATIENT);
  const [first] = await boxes();
  // A phone cuts an autofill to the box's maxLength before any JavaScript sees it.
  screen.fireEvent.changeText(first, '012345'.slice(0, first.props.maxLength));
  expect((await boxes()).map((box) => box.props.value)).toEqual([...'012345']);
  expect(verifyCode.mock.calls).toEqual([[{ email: 'leader@example.test', code: '012345' }]]);
});

test("check 1: with location on Never, the gate names this platform's setting and no drive starts", async () => {
  phone.location = 'never';
  await app.signUp();
  const screen = openApp();
  await screen.tap('Start solo drive');
  await screen.sees(isIos ? /Location › Always/ : /Location › Allow all the time/);
  await screen.tap('Open Settings');
  expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Start' }).props.accessibilityState.disabled).toBe(true);
  expect(phone.locationTask).toBeNull();

  await screen.act(() => setAppState('background'));
  phone.location = 'always';
  await screen.act(() => setAppState('active'));
  await screen.tap('Start');
  await screen.layOutUntil('native-map');
  expect([phone.locationTask.hasService, phone.app.awake]).toEqual([true, true]);
});

test('a solo drive is saved, and Garage, History and Settings draw', async () => {
  const { convoy, vehicleId } = await app.signUp();
  await convoy.solo.start({ vehicleId });
  const beganAt = Date.now();
  await deliverFixes(
    [...Array(101).keys()].map((s) => ({ ...east(s * 20), ts: beganAt + s * 1000, speedKmh: 72 })),
  );
  const screen = openApp();
  await screen.layOutUntil('native-marker');
  await screen.tap(/^Stop/);
  await screen.sees('Drive summary');
  await screen.tap(/^Save/);
  await screen.button('Start solo drive');
  expect(phone.locationTask).toBeNull();

  for (const [tab, text] of [
    ['Garage', 'Estate'],
    ['History', /2\.0 km/],
    ['Settings', 'Sign out'],
  ]) {
    screen.fireEvent.press(screen.getByRole('tab', { name: tab }));
    await screen.sees(text);
  }
});

test("a refuel is dated with this platform's picker", async () => {
  const { convoy, vehicleId } = await app.signUp();
  const screen = openApp();
  const yesterday = new Date(Date.now() - 86_400_000);
  screen.fireEvent.press(await screen.findByRole('tab', { name: 'Garage' }, PATIENT));
  await screen.tap(/Estate/);
  await screen.tap('Log a refuel');
  screen.fireEvent.changeText(screen.getByLabelText('Amount'), '35,5');
  if (isIos) screen.fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, yesterday);
  else {
    const { open } = require('@react-native-community/datetimepicker').DateTimePickerAndroid;
    open.mockImplementation(({ onValueChange }) => onValueChange({}, yesterday));
    await screen.tap(/^Date, /);
    expect(open.mock.calls.map(([{ mode }]) => mode)).toEqual(['date', 'time']);
  }
  await screen.tap(/^Save/);
  await eventually(async () =>
    expect(await convoy.garage.refuels(vehicleId)).toMatchObject([{ amount: 35.5, at: yesterday.getTime() }]),
  );
});

test('a menu hands its Modal to the form that it opens, and the back button then asks that form', async () => {
  const { convoy, vehicleId } = await app.signUp();
  await convoy.solo.start({ vehicleId });
  const screen = openApp();
  const modal = () => screen.UNSAFE_getByType(require('react-native').Modal);
  await screen.layOutUntil('guidance');

  await screen.tap('Drive menu');
  const opened = modal().instance;
  await screen.tap('Log a refuel');
  expect(modal().instance === opened).toBe(true);

  screen.fireEvent.changeText(screen.getByLabelText('Amount'), '35');
  screen.fireEvent(modal(), 'requestClose');
  await screen.sees('Discard your changes?');
});

test('a long-press on the native map picks a destination', async () => {
  phone.lastPosition = position(east(0));
  await app.signUp();
  const screen = openApp();
  await screen.tap('Create trip');
  await screen.tap(/Choose a destination/);
  await screen.layOutUntil('native-map');
  const coordinate = { latitude: east(5000).lat, longitude: east(5000).lon };
  screen.fireEvent(screen.getByTestId('native-map'), 'longPress', { nativeEvent: { coordinate } });
  await screen.button(/^Use /);
  expect(screen.getByTestId('native-marker').props.coordinate).toEqual(coordinate);
});

test('Live Trip draws both cars and the route on the native map, talks, and ends', async () => {
  const { convoy, vehicleId } = await app.signUp();
  await convoy.live.start(await convoy.trips.join({ code: await app.startTrip(), vehicleId }));
  const screen = openApp();
  await screen.act(() => deliverFixes([{ ...east(1000), speedKmh: 60, headingDeg: 90 }]));
  await screen.layOutUntil('native-map');
  await screen.waitFor(() => expect(screen.getAllByTestId('car-marker')).toHaveLength(2), PATIENT);
  expect(screen.getAllByTestId('native-line').length).toBeGreaterThan(0);
  expect(phone.cameras.at(-1).center.latitude).toBeCloseTo(east(0).lat, 1);

  const talkButton = await screen.button('Hold to talk');
  screen.fireEvent(talkButton, 'responderGrant');
  await screen.sees(/\d+ s left/);
  phone.streams.at(-1).fill(new Float32Array(1600).fill(0.1));
  await screen.waitFor(async () => expect(await app.ask('heardSamples')).toBe(1600), PATIENT);

  await screen.act(() => app.ask('endTrip'));
  await screen.sees(/Sharing and voice are off/);
  expect([screen.queryByTestId('talk-button'), isRecording(), phone.locationTask]).toEqual([
    null,
    false,
    null,
  ]);
});
