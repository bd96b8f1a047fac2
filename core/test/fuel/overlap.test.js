import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countedOnce } from '../../src/fuel/overlap.js';

const MINUTE_MS = 60_000;

/** Legs of up to ten minutes, at one kilometre a minute unless told otherwise. */
function drive(fromMin, toMin, kmPerMin = 1) {
  const legs = [];
  for (let at = fromMin; at < toMin; at += 10) {
    const end = Math.min(toMin, at + 10);
    legs.push([at * MINUTE_MS, end * MINUTE_MS, (end - at) * kmPerMin * 1000]);
  }
  return legs;
}
const metresOf = (legs) => legs.reduce((sum, [, , metres]) => sum + metres, 0);
const kmOf = (...drives) => Math.round(metresOf(countedOnce(drives))) / 1000;

test('drives one after another all count', () => {
  assert.equal(kmOf(drive(0, 30), drive(30, 45), [], drive(100, 110)), 55);
});

test('a second phone adds only the time that the first did not record', () => {
  assert.equal(kmOf(drive(0, 60), drive(13, 47)), 60);
  assert.equal(kmOf(drive(0, 60), drive(43, 90)), 90);
});

test('a phone that was left behind and carried about takes nothing from the one in the car', () => {
  assert.equal(kmOf(drive(0, 60, 0.05), drive(0, 60)), 60);
});

test('a phone that was dead for an hour does not hide the loop that the other recorded', () => {
  const straightOver = [100 * MINUTE_MS, 160 * MINUTE_MS, 200];
  assert.equal(kmOf([...drive(0, 100), straightOver], drive(100, 160)), 160);
});

test('a drive in which the clock was set back keeps its whole distance', () => {
  const setBack = [...drive(0, 60), ...drive(30, 50)];
  assert.equal(kmOf(setBack), 80);
  assert.equal(kmOf(setBack, drive(50, 70)), 90);
});

test('however phones come and go in a car at a steady speed, each minute that one recorded counts once', () => {
  const anySpan = fc.tuple(fc.nat(200), fc.nat(60)).map(([from, minutes]) => [from, from + minutes]);
  const check = (spans) => {
    const minutes = spans.flatMap(([from, to]) => Array.from({ length: to - from }, (_, i) => from + i));
    assert.equal(kmOf(...spans.map(([from, to]) => drive(from, to))), new Set(minutes).size);
  };
  fc.assert(fc.property(fc.array(anySpan), check), { seed: 83, numRuns: 300 });
});
