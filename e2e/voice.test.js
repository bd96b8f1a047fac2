import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { decodeChunk } from '@convoy/core/audio/chunk';
import { movePoint } from '@convoy/core/geo/distance';
import { until } from '../simulator/test/support/until.js';
import { startShapedLink } from '../simulator/test/weak-link/shaped-link.js';
import { needsProgram } from '../test-support/needs.js';
import { describeInBrowser, driveTogether } from './support/world.js';
import { findAudio } from './voice/audio-search.js';
import { comeToRest, dumpStorage, readHardware, takePlayed, watchHardware } from './voice/page-probes.js';
import { matchSpeech, readSpeech, recordSpeech, speechFile } from './voice/speech.js';

const NAMES = ['Red van', 'Camper', 'Blue coupé'];
const NARROW_BAND = 2;
const NARROW_CORRELATION = 0.8;
const SMALL_SCREEN = { width: 360, height: 640 };
const LONGER_THAN_A_POSITION_INTERVAL_MS = 3000;
const LONGER_THAN_A_PAUSE_IN_SPEECH_MS = 1000;

const scratch = mkdtempSync(path.join(tmpdir(), 'convoy-voice-'));
after(() => rmSync(scratch, { recursive: true }));
const dataDir = path.join(scratch, 'data');
const serverLog = [];
let speech;

const suite = {
  skip: needsProgram('espeak-ng') || needsProgram('sox'),
  flags: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${speechFile(scratch)}%noloop`,
  ],
  serverOptions() {
    recordSpeech(scratch);
    speech = readSpeech(scratch);
    return { dataDir, logLevel: 'info', logStream: { write: (line) => serverLog.push(line) } };
  },
};

const hardwareOf = (phone) => phone.page.evaluate(readHardware);
const chunksOf = (phone) => phone.sent.filter(Buffer.isBuffer);
const samplesSentBy = (phone) =>
  chunksOf(phone).reduce((sum, chunk) => sum + decodeChunk(chunk).samples.length, 0);
const release = (phone) => phone.page.mouse.up();

async function press(phone) {
  await phone.testId('talk-button').hover();
  await phone.page.mouse.down();
}

async function startTalking(speaker, listener) {
  const { playedSamples } = await hardwareOf(listener);
  await press(speaker);
  await until(async () => (await hardwareOf(listener)).playedSamples > playedSamples);
}

/** One press, as long as the sentence. A page that is still drawing its first map would drop audio as late. */
async function saySentence(speaker, crew, whileHeld) {
  await Promise.all(crew.map((phone) => phone.page.evaluate(comeToRest)));
  const sentBefore = samplesSentBy(speaker);
  await press(speaker);
  await whileHeld();
  await until(() => samplesSentBy(speaker) > sentBefore + speech.length);
  await release(speaker);
  for (const phone of crew) await phone.button('Hold to talk').waitFor();
}

/** The player goes on for a while after a press has ended. */
async function discardPlayed(listener) {
  do await sleep(LONGER_THAN_A_PAUSE_IN_SPEECH_MS);
  while (await listener.page.evaluate(takePlayed));
}

async function assertPlayed(t, listener, source, least) {
  const played = Buffer.from(await listener.page.evaluate(takePlayed), 'base64');
  const { matches, correlations } = matchSpeech(
    source,
    new Float32Array(new Uint8Array(played).buffer),
    least,
  );
  t.diagnostic(`correlations: ${correlations.map((value) => value.toFixed(2)).join(' ')}`);
  assert.ok(matches);
}

async function storageOf(phone) {
  const stored = Object.entries(await phone.page.evaluate(dumpStorage));
  return Object.fromEntries(stored.map(([name, base64]) => [name, Buffer.from(base64, 'base64')]));
}

function serverFiles() {
  const files = readdirSync(dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  const contents = files.map(({ parentPath, name }) => [name, readFileSync(path.join(parentPath, name))]);
  return { ...Object.fromEntries(contents), log: Buffer.from(serverLog.join('')) };
}

describeInBrowser('push-to-talk', suite, (world) => {
  async function crewOf(t, count) {
    const { center } = world.roads.info;
    const crew = [];
    for (const name of NAMES.slice(0, count)) {
      const [sent, received] = [[], []];
      const driver = await world.driver(t, name, {
        at: center,
        permissions: ['geolocation', 'microphone'],
        viewport: SMALL_SCREEN,
        async beforeOpening({ page }) {
          await page.addInitScript(watchHardware);
          page.on('websocket', (socket) => {
            socket.on('framesent', ({ payload }) => sent.push(payload));
            socket.on('framereceived', ({ payload }) => received.push(payload));
          });
        },
      });
      crew.push({ ...driver, sent, received });
    }
    await driveTogether(crew, [{ label: 'Lake', ...movePoint(center, 90, 3000) }]);
    for (const phone of crew) await phone.button('Hold to talk').waitFor();
    return crew;
  }

  test('three drivers', async (t) => {
    const crew = await crewOf(t, 3);
    const [leader, camper, coupe] = crew;

    await t.test("speech into one microphone comes out of the other two's players", async () => {
      assert.equal((await hardwareOf(leader)).microphone, false);
      assert.equal(matchSpeech(speech, speech.toReversed()).matches, false);

      await saySentence(leader, crew, () =>
        Promise.all([leader.sees(/\d+ s left/), camper.button('Red van is talking').waitFor()]),
      );
      for (const listener of [camper, coupe]) await assertPlayed(t, listener, speech);
      const { microphone, playedSamples } = await hardwareOf(leader);
      assert.deepEqual({ microphone, playedSamples }, { microphone: false, playedSamples: 0 });
    });

    await t.test(
      'check 11: after a press, no audio is in any storage, on the server or in its log',
      async () => {
        const chunks = chunksOf(leader);
        const planted = {
          raw: Buffer.concat(chunks),
          base64: Buffer.from(Buffer.concat(chunks).toString('base64')),
        };
        assert.deepEqual(findAudio(planted, chunks), ['raw', 'base64']);

        for (const phone of crew) {
          const stored = await storageOf(phone);
          assert.ok(Object.values(stored).some((bytes) => bytes.includes('SQLite format 3')));
          assert.deepEqual(
            Object.keys(stored).filter((name) => /^(indexedDB|cache)\//.test(name)),
            [],
          );
          assert.deepEqual(findAudio(stored, chunks), []);
        }
        const onServer = serverFiles();
        assert.ok(
          Object.values(onServer).some((bytes) => bytes.includes('Red van')) && onServer.log.length > 0,
        );
        assert.deepEqual(findAudio(onServer, chunks), []);
      },
    );

    await t.test('pressing while someone talks buzzes and says so', async () => {
      await startTalking(camper, coupe);
      await press(coupe);
      await coupe.sees('Someone is talking');
      await release(coupe);
      const { buzzes, microphone } = await hardwareOf(coupe);
      assert.deepEqual([buzzes, microphone, chunksOf(coupe)], [1, false, []]);
    });

    await t.test('field case: the window loses focus mid-press, and no more audio leaves', async () => {
      await camper.page.evaluate(() => window.dispatchEvent(new Event('blur')));
      assert.equal((await hardwareOf(camper)).microphone, false);
      await coupe.button('Hold to talk').waitFor();
      assert.match(
        camper.sent.findLast((frame) => Buffer.isBuffer(frame) || /talk:/.test(frame)),
        /talk:stop/,
      );
      await release(camper);
    });

    await t.test(
      'check 9: ending the trip mid-press closes voice, positions and location everywhere',
      async () => {
        await leader.tap('Trip menu');
        await leader.tap('End trip');
        await leader.sees('End the trip for everyone?');
        await startTalking(camper, coupe);
        await leader.tap('End trip');

        for (const phone of crew) {
          await phone.sees('Sharing and voice are off');
          await phone.page.getByTestId('talk-button').waitFor({ state: 'detached' });
          await until(() => phone.sockets.every((socket) => socket.isClosed()));
        }
        const snapshot = () =>
          Promise.all(
            crew.map(async (phone) => ({
              ...(await hardwareOf(phone)),
              frames: phone.sent.length + phone.received.length,
            })),
          );
        const ended = await snapshot();
        for (const phone of crew) await phone.moveTo({ ...world.roads.info.center, speedKmh: 50 });
        await sleep(LONGER_THAN_A_POSITION_INTERVAL_MS);

        assert.deepEqual(await snapshot(), ended);
        assert.deepEqual(
          ended.filter(({ microphone, location }) => microphone || location),
          [],
        );
        for (const { received } of [camper, coupe]) {
          const afterEnded = received.slice(
            received.findIndex((frame) => String(frame).startsWith('42["ended"')),
          );
          assert.match(afterEnded[0], /ended/);
          assert.deepEqual(
            afterEnded.filter((frame) => Buffer.isBuffer(frame) || /"position"/.test(frame)),
            [],
          );
        }
      },
    );
  });

  test('on a weak link the speaker is told, and narrow-band speech comes out of the other player', async (t) => {
    const { url } = world.server;
    const link = await startShapedLink(url);
    // Both phones open the app through the link: one's speech goes up it, and down it to the other.
    world.server.url = link.url;
    const crew = await crewOf(t, 2).finally(() =>
      t.after(() => {
        link.close();
        world.server.url = url;
      }),
    );
    const [speaker, listener] = crew;
    link.shape({ kbitS: 40, roundTripMs: 300 });
    // A phone learns its link by trying wide band, which it does not after a slow grant.
    await until(async () => {
      await saySentence(speaker, crew, () => speaker.sees(/Weak signal\s+\d+ s left/));
      return chunksOf(speaker).some(([codec]) => codec !== NARROW_BAND);
    });
    await discardPlayed(listener);
    listener.received.length = 0;

    await saySentence(speaker, crew, () => listener.button('Red van is talking').waitFor());
    const codecs = listener.received.filter(Buffer.isBuffer).map((chunk) => chunk[0]);
    assert.deepEqual(new Set(codecs), new Set([NARROW_BAND]));
    const source = readSpeech(scratch, { narrow: true });
    assert.equal(matchSpeech(source, source.toReversed(), NARROW_CORRELATION).matches, false);
    await assertPlayed(t, listener, source, NARROW_CORRELATION);
  });

  test('one driver', async (t) => {
    const [leader] = await crewOf(t, 1);

    await t.test('offline, the button says "No connection", and it comes back by itself', async () => {
      await leader.context.setOffline(true);
      await leader.button('Talk: No connection').waitFor();
      await leader.context.setOffline(false);
      await leader.button('Hold to talk').waitFor();
    });

    await t.test('with the microphone denied, the button is disabled and links to the settings', async () => {
      await leader.context.clearPermissions();
      await leader.context.grantPermissions(['geolocation']);
      await leader.page.reload();
      assert.ok(await leader.button(/microphone is not allowed/).isDisabled());
      const advice = leader.page
        .waitForEvent('dialog')
        .then((dialog) => dialog.dismiss().then(() => dialog.message()));
      await leader.page.getByRole('link', { name: /Settings/ }).click();
      assert.match(await advice, /allow Location and Microphone/);
    });

    await t.test('a second tab says why it cannot run', async () => {
      const tab = await leader.context.newPage();
      await tab.goto(world.server.url);
      await tab.getByText('Convoy is open in another tab').waitFor();
    });
  });
});
