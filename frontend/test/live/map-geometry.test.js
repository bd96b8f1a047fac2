import { distanceM, movePoint } from '@convoy/core/geo/distance';
import { nearestOnLine, prepareLine } from '@convoy/core/route/line';
import * as fc from 'fast-check';

import { glideTo, spotAt } from '../../src/components/map/glide';
import { contains, overlaps, placeLabels } from '../../src/components/map/label-layout';
import { fromNativeCamera, toNativeCamera } from '../../src/components/map/native-camera';
import { fromScreen, shotFitting, toScreen, viewShowing } from '../../src/components/map/viewport';

const SEED = { seed: 7 };
const SIZE = { width: 390, height: 844 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({
  lat: between(-70, 70),
  lon: between(-180, 180),
  zoom: between(5, 18),
  bearingDeg: between(-180, 180),
});
const pixels = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
const pixelsApart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

describe('the viewport', () => {
  test('takes a pixel to the ground and back, and puts a point where it is asked to', () => {
    fc.assert(
      fc.property(views, pixels, (view, pixel) => {
        expect(pixelsApart(toScreen(view, SIZE, fromScreen(view, SIZE, pixel)), pixel)).toBeLessThan(0.01);
        expect(pixelsApart(toScreen(viewShowing(view, SIZE, pixel), SIZE, view), pixel)).toBeLessThan(0.01);
      }),
      SEED,
    );
  });

  test('draws what lies ahead at the top when it is turned to my heading', () => {
    const view = { lat: 42.5, lon: 1.5, zoom: 15, bearingDeg: 90 };
    const { x, y } = toScreen(view, SIZE, movePoint(view, 90, 200));
    expect(x).toBeCloseTo(SIZE.width / 2, 1);
    expect(y).toBeLessThan(SIZE.height / 2 - 100);
  });

  test('stays local when a road crosses longitude 180°', () => {
    const ends = [179.99, -179.99].map((lon) => ({ lat: -16.8, lon }));
    const view = shotFitting(ends, SIZE, 18);
    expect(view.zoom).toBeGreaterThan(13);
    expect(ends.map((end) => Math.round(Math.abs(toScreen(view, SIZE, end).x)))).toEqual([0, SIZE.width]);
  });

  test("survives the trip through Google's and Apple's cameras", () => {
    const covered = { left: 60, bottom: 200 };
    fc.assert(
      fc.property(views, (view) => {
        const { zoom, altitude, ...camera } = toNativeCamera(view, SIZE, covered);
        for (const distance of [{ zoom }, { altitude }]) {
          const back = fromNativeCamera({ ...camera, ...distance }, SIZE, covered);
          expect(back.zoom).toBeCloseTo(view.zoom, 6);
          expect(pixelsApart(toScreen(back, SIZE, view), toScreen(view, SIZE, view))).toBeLessThan(0.01);
        }
      }),
      SEED,
    );
  });
});

describe('labels', () => {
  const area = { x: 0, y: 160, width: 390, height: 500 };
  const talkButton = { x: 274, y: 540, width: 104, height: 104 };
  const crowds = fc
    .array(fc.record({ x: between(30, 360), y: between(190, 520), width: between(60, 120) }), {
      maxLength: 12,
    })
    .map((marks) => marks.map((mark, id) => ({ ...mark, id, radius: 13, height: 20 })));
  const place = (marks, previous = {}) => placeLabels({ marks, area, obstacles: [talkButton], previous });

  test('all find room, clear of each other, of every car and of the talk button', () => {
    fc.assert(
      fc.property(crowds, (marks) => {
        const labels = place(marks);
        const boxes = marks.map(({ id, x, y }) => ({
          ...labels[id],
          x: x + labels[id].x,
          y: y + labels[id].y,
        }));
        const dots = marks.map(({ x, y }) => ({ x: x - 13, y: y - 13, width: 26, height: 26 }));
        for (const box of boxes) {
          expect(contains(area, box)).toBe(true);
          expect([...boxes, ...dots, talkButton].filter((other) => overlaps(box, other))).toEqual([box]);
        }
      }),
      SEED,
    );
  });

  test('stay put while nothing moves', () => {
    fc.assert(
      fc.property(crowds, (marks) => {
        const first = place(marks);
        expect(place(marks, first)).toEqual(first);
      }),
      SEED,
    );
  });
});

describe('a marker', () => {
  const start = { lat: 42.5, lon: 1.5 };
  const bend = movePoint(start, 0, 100);
  const hairpin = prepareLine([start, bend, movePoint(bend, 90, 25), movePoint(start, 90, 25)]);
  const row = (alongRouteM, at = start) => ({
    ...at,
    status: 'onRoute',
    alongRouteM,
    speedKmh: 0,
    ageS: 0,
    headingDeg: 0,
  });
  const at = (nowMs) => ({ line: hairpin, nowMs });

  test('glides round a hairpin, not across it', () => {
    const glide = glideTo(glideTo(null, row(40), at(0)), row(185), at(1000));
    const spots = [1300, 1600, 1900, 2200].map((nowMs) => spotAt(glide, nowMs));
    expect(spots.map(({ alongM }) => Math.round(alongM))).toEqual([69, 98, 127, 156]);
    for (const spot of spots) expect(nearestOnLine(hairpin, spot).offM).toBeLessThan(0.1);
  });

  test('on a road beside the route is drawn there, not on the route', () => {
    const beside = movePoint(start, 270, 150);
    expect(distanceM(spotAt(glideTo(null, row(0, beside), at(0)), 0), beside)).toBe(0);
  });

  test('does not run along a new route from its distance on the old one', () => {
    const reversed = prepareLine([...hairpin.points].reverse());
    const glide = glideTo(glideTo(null, row(0), at(0)), row(reversed.lengthM), {
      line: reversed,
      nowMs: 1000,
    });
    expect(distanceM(spotAt(glide, 1500), start)).toBeLessThan(0.1);
  });
});
