import { playOut } from '../support/fakes/audio-api';
import {
  isIos,
  isMusicDucked,
  isRecording,
  loadDevice,
  phone,
  resetPhone,
  setLocked,
  settle,
} from '../support/phone';

const steady = (length, level = 0.5) => new Float32Array(length).fill(level);

function launch(changes) {
  resetPhone(changes);
  return loadDevice();
}

async function openMicrophone({ microphone }) {
  const onSamples = jest.fn();
  const onInterrupted = jest.fn();
  const { close } = await microphone.open({ onSamples, onInterrupted });
  const lengths = () => onSamples.mock.calls.map(([samples]) => samples.length);
  return { close, onSamples, onInterrupted, lengths, stream: phone.streams.at(-1) };
}

async function hear({ player }, samples = steady(4)) {
  const output = player.open();
  output.play(samples, 0);
  await settle();
  return output;
}

// Timers move only where a test says so, as on a locked Android phone.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the player', () => {
  test('plays on a locked phone with no timers, and ducks music only meanwhile', async () => {
    const { player } = launch();
    await setLocked(true);
    expect(isMusicDucked()).toBe(false);
    const output = player.open();
    output.play(steady(10).subarray(2, 4), 0.125);
    const closed = output.close({ drain: true });
    await settle();
    expect(isMusicDucked()).toBe(true);
    expect(playOut()).toEqual([0, 0, 0.5, 0.5]);
    await closed;
    expect(isMusicDucked()).toBe(false);
  });

  test('is cut mid-word, also while it drains, and nothing is left for the next press', async () => {
    const device = launch();
    const output = await hear(device);
    output.close({ drain: true });
    const closed = output.close({ drain: false });
    expect(playOut()).toEqual([]);
    await closed;
    await hear(device, steady(1, 0.25));
    expect(playOut()).toEqual([0.25]);
  });

  test('plays nothing if it is cut before the session has started', async () => {
    const output = launch().player.open();
    output.play(steady(4), 0);
    await output.close({ drain: false });
    await settle();
    expect([playOut(), isMusicDucked()]).toEqual([[], false]);
  });

  test('can be turned down', async () => {
    (await hear(launch(), steady(1))).setVolume(0.5);
    expect(playOut()).toEqual([0.25]);
  });

  test('drops what a phone call interrupts, and works again afterwards', async () => {
    const device = launch();
    const interrupted = await hear(device);
    phone.inCall = true;
    phone.app.events.emit('interruption', { type: 'began' });
    interrupted.play(steady(4), 0);
    await settle();
    const duringCall = await hear(device);
    expect(playOut()).toEqual([]);
    await duringCall.close({ drain: false });
    phone.inCall = false;
    await hear(device, steady(1, 0.25));
    expect(playOut()).toEqual([0.25]);
  });
});

describe('the microphone', () => {
  test("reports each buffer's real sample rate", async () => {
    const { stream, onSamples } = await openMicrophone(launch({ microphoneRateHz: 44_100 }));
    stream.fill(steady(4410));
    expect(onSamples).toHaveBeenCalledWith(steady(4410), 44_100);
  });

  test('waits for the last buffer and cuts it at the release', async () => {
    const device = launch();
    const { stream, close, lengths } = await openMicrophone(device);
    jest.advanceTimersByTime(100);
    stream.fill(steady(1600));
    jest.advanceTimersByTime(40);
    const closed = close({ flush: true });
    jest.advanceTimersByTime(60);
    stream.fill(steady(1600));
    await closed;
    expect([lengths(), isRecording()]).toEqual([[1600, 640], false]);
  });

  test('stops in the same tick without a flush, even while one is pending', async () => {
    const { stream, close, lengths } = await openMicrophone(launch());
    close({ flush: true });
    close({ flush: false });
    stream.fill(steady(1600));
    expect([lengths(), isRecording()]).toEqual([[], false]);
  });

  test('leaves the phone able to play again, and replays nothing from before the press', async () => {
    const device = launch();
    await hear(device);
    const { close } = await openMicrophone(device);
    await hear(device, steady(1, 0.25));
    expect([playOut(), isRecording()]).toEqual([[], true]);
    await close({ flush: false });
    await settle();
    expect(playOut()).toEqual([0.25]);
  });

  test('gives the session back if it cannot start', async () => {
    const device = launch({ inCall: true });
    await expect(openMicrophone(device)).rejects.toThrow('held by another app');
    phone.inCall = false;
    expect(phone.session.focus).toBeNull();
    await hear(device, steady(1));
    expect(playOut()).toEqual([0.5]);
  });

  test("is interrupted by a call, and by Android's notification shade", async () => {
    const { onInterrupted } = await openMicrophone(launch());
    phone.app.events.emit('interruption', { type: 'began' });
    phone.app.events.emit('blur');
    expect(onInterrupted).toHaveBeenCalledTimes(isIos ? 1 : 2);
  });

  test('is asked for only on request, and a refusal stays a refusal', async () => {
    const { microphone } = launch({ microphone: 'undetermined', microphoneAnswer: 'deniedOnce' });
    expect([await microphone.access(), phone.dialogs]).toEqual(['undetermined', []]);
    expect([await microphone.request(), await microphone.access()]).toEqual(['denied', 'denied']);
  });
});

describe('speech', () => {
  test('stays silent during a phone call', async () => {
    await launch({ inCall: true }).speech.say('Turn left');
    await settle();
    expect(phone.utterances).toEqual([]);
  });

  test('is heard on a locked phone after a press, ducks music, and resolves when it has finished', async () => {
    const device = launch();
    await (await openMicrophone(device)).close({ flush: false });
    await setLocked(true);
    const said = device.speech.say('Turn left');
    await settle();
    expect([phone.utterances[0].audible, isMusicDucked()]).toEqual([true, true]);
    phone.utterances[0].onDone();
    await said.then(settle);
    expect(isMusicDucked()).toBe(false);
  });

  test('is stopped by a press, so that it is not sent to the convoy', async () => {
    const device = launch();
    const said = device.speech.say('Turn left');
    await settle();
    await openMicrophone(device);
    await said;
    expect(phone.utterances).toEqual([]);
  });

  test('gives the music back if the speech engine never answers', async () => {
    const said = launch().speech.say('Turn left');
    await jest.advanceTimersByTimeAsync(20_000);
    await said.then(settle);
    expect(isMusicDucked()).toBe(false);
  });

  test('is never spoken if it is stopped before it starts', async () => {
    const { speech } = launch();
    await Promise.all([speech.say('Turn left'), speech.stop()]).then(settle);
    expect([phone.utterances, isMusicDucked()]).toEqual([[], false]);
  });
});
