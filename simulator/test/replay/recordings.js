// Turns real recordings of one drive into a convoy: each car replays one of them, some seconds behind the last.
import { readFileSync } from 'node:fs';
import { distanceM } from '@convoy/core/geo/distance';
import { prepareLine } from '@convoy/core/route/line';
import { lastAtOrBelow } from '@convoy/core/route/sorted';
import { sharedPath } from '../../../test-support/needs.js';
import { readGpx } from '../../src/gpx.js';

const CARS = 6;
const ROUTE_STEP_M = 20;

const read = (name) => readGpx(readFileSync(sharedPath('traces', `${name}.gpx`), 'utf8'));

/** The first recording is the road and the truth. `fromS` and `durationS` pick a part of the drive. */
export function convoyFrom(names, random, { fromS, durationS }) {
  const recordings = names.map(read);
  const startTs = recordings[0][0].ts + fromS * 1000;
  const road = [];
  for (const fix of recordings[0].filter(({ ts }) => ts >= startTs - 10_000)) {
    if (road.length === 0 || distanceM(road.at(-1), fix) >= ROUTE_STEP_M) road.push(fix);
  }
  const { cumulativeM } = prepareLine(road);
  const alongAt = (ts) => {
    const i = lastAtOrBelow(road.length - 1, (index) => road[index].ts, ts);
    return (
      cumulativeM[i] +
      ((cumulativeM[i + 1] - cumulativeM[i]) * (ts - road[i].ts)) / (road[i + 1].ts - road[i].ts)
    );
  };

  const truth = {};
  let leadMs = 0;
  const cars = Array.from({ length: CARS }, (_, i) => {
    const name = String.fromCharCode(65 + i);
    const zeroTs = startTs + (leadMs += Math.round(random.between(2000, 6000)));
    const alongM = Array.from({ length: durationS + 1 }, (__, s) => alongAt(zeroTs + s * 1000));
    truth[name] = { alongM, offM: alongM.map(() => 0) };
    const fixes = recordings[i % recordings.length]
      .filter(({ ts }) => ts >= zeroTs && ts <= zeroTs + durationS * 1000)
      .map(({ ts, lat, lon }) => [ts - zeroTs, lat, lon, null, null, 6]);
    return { name, clockSkewMs: 0, latencyMs: Math.round(random.between(30, 180)), outages: [], fixes };
  });
  return { scenario: { durationS, route: road.map(({ lat, lon }) => [lat, lon]), cars }, truth };
}
