import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { measureDrive } from '@convoy/core/drives/measure';
import { figuresOf } from '@convoy/core/drives/track';
import { needsShared, sharedPath } from '../../../test-support/needs.js';
import { readGpx } from '../../src/gpx.js';

const skip = needsShared();
const read = (name) => readFileSync(sharedPath('traces', name), 'utf8');
const figures = (fixes) => figuresOf(measureDrive(fixes).metrics);
const within = (actual, expected, share) =>
  assert.ok(
    Math.abs(actual / expected - 1) <= share,
    `${actual} is not within ${share * 100}% of ${expected}`,
  );

test('three receivers in one car agree on its distance within 0.5%', { skip }, () => {
  const km = ['globalsat', 'p20', 's9'].map(
    (name) => figures(readGpx(read(`rotterdam-${name}.gpx`))).distanceKm,
  );
  within(Math.max(...km), Math.min(...km), 0.005);
  within(km[0], 52, 0.005);
});

test('enviroCar’s drive has its published length and its speedometer’s top speed', { skip }, () => {
  const { features } = JSON.parse(read('envirocar.json'));
  const speedometer = Math.max(...features.map(({ properties }) => properties.phenomenons.Speed?.value ?? 0));
  for (const speedField of ['GPS Speed', 'none']) {
    const { distanceKm, topSpeedKmh } = figures(
      features.map(({ geometry, properties }) => ({
        ts: Date.parse(properties.time),
        lat: geometry.coordinates[1],
        lon: geometry.coordinates[0],
        speedKmh: properties.phenomenons[speedField]?.value ?? null,
        accuracyM: 5,
      })),
    );
    within(distanceKm, 43.06, 0.01);
    within(topSpeedKmh, speedometer, 0.03);
  }
});

test('Munich’s top speed is the motorway stretch, not the jump of 1,693 km/h', { skip }, () => {
  within(figures(readGpx(read('munich-bmw.gpx'))).topSpeedKmh, 113, 0.02);
});

test('an irregularly sampled handheld gives its 2.7 km', { skip }, () => {
  within(figures(readGpx(read('visnjan-etrex.gpx'))).distanceKm, 2.7, 0.02);
});

test('Rotterdam’s 20-minute break is not moving time', { skip }, () => {
  for (const name of ['globalsat', 'p20', 's9']) {
    const fixes = readGpx(read(`rotterdam-${name}.gpx`));
    const { distanceKm, movingTimeS, topSpeedKmh } = figures(fixes);
    const resumed = fixes.findIndex((fix, i) => i > 0 && fix.ts - fixes[i - 1].ts > 19 * 60_000);
    const [before, after] = [fixes.slice(0, resumed), fixes.slice(resumed)].map(figures);
    // The recording starts again 6.4 km further on, and only driving those counts.
    const countedS = movingTimeS - before.movingTimeS - after.movingTimeS;
    assert.ok(countedS < 8 * 60, `${name} counts ${countedS} s of the break`);
    assert.ok((distanceKm / movingTimeS) * 3600 < topSpeedKmh);
  }
});
