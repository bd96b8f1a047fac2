import { test } from 'node:test';
import { assertNear } from '../../../test-support/near.js';
import { crossingsOf } from '../../src/drives/crossings.js';
import { metresOf } from '../../src/drives/legs.js';
import { drivenM, recordFixes, startRecording } from '../../src/drives/recording.js';
import { movePoint } from '../../src/geo/distance.js';
import { prepareLine } from '../../src/route/line.js';
import { T0, fixAt, steady } from '../support/fixes.js';

const line = prepareLine([fixAt(0, 0), fixAt(0, 64_000)]);
const crossings = crossingsOf({ ferries: [{ fromM: 2000, toM: 62_000 }] }, line);

const toPort = steady({ seconds: 120, kmh: 60 });
const atSea = steady({ seconds: 7200, kmh: 30, fromS: 120, fromM: 2000 });
const fromPort = steady({ seconds: 120, kmh: 60, fromS: 7320, fromM: 62_000 });

function assertFuelledKm(fixes, km) {
  let recording = { ...startRecording({}, T0), crossings };
  const legs = [];
  for (const fix of fixes) {
    const step = recordFixes(recording, [fix], fix.ts);
    recording = step.recording;
    for (const { leg } of step.writes) if (leg) legs.push(leg);
  }
  assertNear(drivenM(recording), km * 1000, 320);
  assertNear(metresOf([...legs, recording.leg]), km * 1000, 320);
}

test('only the 4 km of road around a 60 km ferry use fuel, with fixes at sea or without', () => {
  const offCourse = atSea.map((fix, s) => ({
    ...fix,
    ...movePoint(fix, 90, 5000 * Math.sin((Math.PI * s) / 7200)),
  }));
  for (const crossing of [atSea, offCourse, [], atSea.slice(3000, 3600)])
    assertFuelledKm([...toPort, ...crossing, ...fromPort], 4);
  assertFuelledKm([...toPort.slice(0, -30), ...fromPort.slice(30)], 4);
});

test('a car that turns round at the port uses fuel again', () => {
  assertFuelledKm([...toPort, ...steady({ seconds: 1200, kmh: -60, fromS: 120, fromM: 2000 })], 22);
});
