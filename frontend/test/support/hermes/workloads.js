// What a phone computes during a 12-car trip, with no I/O, so that any engine can run it.
import { decodeChunk, narrowCopy } from '@convoy/core/audio/chunk';
import { ENCODER_START, encodeVoice } from '@convoy/core/audio/voice-encoder';
import { movePoint } from '@convoy/core/geo/distance';
import { decodePolyline, encodePolyline } from '@convoy/core/geo/polyline';
import { runningOrder } from '@convoy/core/order/rows';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';

import { replay } from '../../../../simulator/src/replay/replay.js';
import { seededRandom } from '../../../../test-support/random.js';
import { createMarkerBudget } from '../../../src/components/map/marker-budget';
import { createScene } from '../../../src/components/map/scene';
import { CAR_IDS, FRAME, rowsAt, windingRoad } from '../moving-convoy';

const MICROPHONE_HZ = 48_000;
const SCREEN_HZ = 60;
/** Once for my own fix, and once for each of the server's two batches. */
const ORDERS_PER_S = 3;

const count = (length) => Array.from({ length }, (_, index) => index);

/** Twelve cars 150 m apart with GPS noise. The last overtakes others, and the fourth loses its signal. */
function scenario({ durationS, hasLine }) {
  const line = windingRoad(3000 + 30 * durationS);
  const random = seededRandom(11);
  const cars = CAR_IDS.map((name, index) => {
    const metresPerS = index === CAR_IDS.length - 1 ? 28 : 20;
    const fixes = count(durationS).map((second) => {
      const spot = pointAlong(line, 2000 - 150 * index + metresPerS * second);
      const { lat, lon } = movePoint(spot, random.between(0, 360), 3 * random.normal());
      return [second * 1000 + 70 * index, lat, lon, metresPerS * 3.6, spot.headingDeg, 6];
    });
    return { name, fixes, latencyMs: 60, outages: index === 3 ? [[20_000, 60_000]] : [] };
  });
  return { durationS, cars, route: hasLine ? line.points.map(({ lat, lon }) => [lat, lon]) : null };
}

/** The first car's rows, every fifth second. */
export const orderOverTime = (options) =>
  [...replay(scenario(options))].filter(({ t }) => t % 5 === 0).map(({ rows }) => rows);

/** Buffers of 100 ms of something like a voice, in the 16-bit steps of a real microphone. */
function microphoneBuffers(seconds) {
  const random = seededRandom(5);
  const perBuffer = MICROPHONE_HZ / 10;
  const sampleAt = (s) =>
    0.2 * Math.sin(1100 * s) * Math.sin(9 * s) + 0.1 * Math.sin(5200 * s) + 0.01 * random.normal();
  return count(seconds * 10).map((buffer) =>
    Float32Array.from(
      count(perBuffer),
      (i) => Math.round(32768 * sampleAt((buffer * perBuffer + i) / MICROPHONE_HZ)) / 32768,
    ),
  );
}

function encodePress(buffers) {
  let encoder = ENCODER_START;
  return buffers.flatMap((buffer) => {
    const encoded = encodeVoice(encoder, buffer, MICROPHONE_HZ);
    encoder = encoded.encoder;
    return encoded.chunks;
  });
}

export function voiceRoundTrip(seconds) {
  const wide = encodePress(microphoneBuffers(seconds));
  const described = (chunks) =>
    chunks.map((chunk) => ({ bytes: [...chunk], samples: [...decodeChunk(chunk).samples] }));
  return { wide: described(wide), narrow: described(wide.map(narrowCopy)) };
}

export function routeRoundTrip(lengthM) {
  const encoded = encodePolyline(windingRoad(lengthM).points);
  const line = prepareLine(decodePolyline(encoded));
  const matches = count(50).map((step) =>
    nearestOnLine(line, movePoint(pointAlong(line, (step * lengthM) / 50), 0, 12)),
  );
  return { encoded, points: line.points, lengthM: line.lengthM, matches };
}

/** Runs the map's scene on a virtual clock, and tells `onChange` each state with the one before. */
function drawMap({ seconds, gapM, budget, onChange = () => {} }) {
  const line = windingRoad(15_000);
  let [nowMs, draw] = [0, null];
  Object.assign(globalThis, {
    performance: { now: () => nowMs },
    requestAnimationFrame: (next) => (draw = next),
    cancelAnimationFrame: () => (draw = null),
  });
  const scene = createScene(budget);
  scene.direct({
    active: true,
    frame: FRAME,
    focus: { kind: 'me' },
    places: [],
    fallback: [],
    showView() {},
  });
  CAR_IDS.forEach((id) => scene.setLabelWidth(id, 110));
  scene.store.subscribe(onChange);
  for (let frame = 0; frame < seconds * SCREEN_HZ; frame += 1) {
    nowMs = (frame * 1000) / SCREEN_HZ;
    if (frame % (SCREEN_HZ / ORDERS_PER_S) === 0) scene.setCars(rowsAt(line, nowMs / 1000, gapM), line);
    const due = draw;
    draw = null;
    due?.();
  }
}

/** Native calls a second: with the budget and one marker a car, and with neither, where dot, stem and label each move. */
export function markerUpdates({ seconds, gapM }) {
  let [rationed, unrationed] = [0, 0];
  function countRationed({ poses, labels }, before) {
    for (const id of CAR_IDS) {
      const relabelled = labels[id] !== before.labels[id];
      rationed += Number(relabelled || poses[id] !== before.poses[id]);
      rationed += Number(relabelled || poses[id]?.turnDeg !== before.poses[id]?.turnDeg);
    }
  }
  drawMap({ seconds, gapM, budget: createMarkerBudget(), onChange: countRationed });

  const everyFrame = { choose: ({ wanted }) => ({ poses: wanted, behind: false }), payForLabels() {} };
  const countAll = ({ labels }) => CAR_IDS.forEach((id) => (unrationed += labels[id] ? 3 : 1));
  drawMap({ seconds, gapM, budget: everyFrame, onChange: countAll });
  // At worst, every car's speed text changes once a second, and its picture is retaken.
  return { rationed: rationed / seconds + CAR_IDS.length, unrationed: unrationed / seconds };
}

function msTaken(work) {
  const startedAt = Date.now();
  work();
  return Date.now() - startedAt;
}

/** Milliseconds that each part takes for one second of a trip, on one phone that is drawing the map and talking. */
export function msPerSecond(seconds) {
  const trip = scenario({ durationS: seconds, hasLine: true });
  const buffers = microphoneBuffers(10);
  let moments;
  const everyPhoneMs = msTaken(() => (moments = [...replay(trip)]));
  const rowsMs = msTaken(() => moments.forEach(({ state, now }) => runningOrder(state, now)));
  return {
    order: (everyPhoneMs / CAR_IDS.length + ORDERS_PER_S * rowsMs) / seconds,
    map: msTaken(() => drawMap({ seconds, gapM: 150 })) / seconds,
    voice: msTaken(() => encodePress(buffers)) / 10,
  };
}
