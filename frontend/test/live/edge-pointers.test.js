import { seededRandom } from '../../../test-support/random.js';
import { placePointers } from '../../src/components/map/edge-pointers';
import { contains, overlaps } from '../../src/components/map/label-layout';
import { middleOf } from '../../src/components/map/viewport';
import { FRAME } from '../support/moving-convoy';

const { area, buttons } = FRAME;
const middle = middleOf(area);

function carTowards(id, deg) {
  const radians = (deg * Math.PI) / 180;
  return { id, x: middle.x + 9000 * Math.sin(radians), y: middle.y - 9000 * Math.cos(radians) };
}

const place = (cars, previous = {}) => placePointers({ cars, area, obstacles: buttons, previous });

test('cars that lie the same way share the pointer of the first', () => {
  const pointers = place([carTowards('van', 90), carTowards('camper', 100), carTowards('coupé', -90)]);
  expect(pointers).toEqual({
    van: expect.objectContaining({ turnDeg: 90, others: 1 }),
    coupé: expect.objectContaining({ turnDeg: -90, others: 0 }),
  });
  expect(pointers.coupé.x).toBeLessThan(pointers.van.x);
});

test('a pointer stays put while its car moves a little', () => {
  const before = place([carTowards('van', 90)]);
  const { x, y } = before.van;
  expect(place([carTowards('van', 100)], before).van).toMatchObject({ x, y, turnDeg: 100 });
  expect(place([carTowards('van', 125)], before).van.y).toBeGreaterThan(y);
});

test('wherever the cars are, pointers stay on the map and cover no button and no other pointer', () => {
  const random = seededRandom(15);
  for (let round = 0; round < 200; round += 1) {
    const cars = Array.from({ length: 1 + (round % 11) }, (_, id) => carTowards(id, 180 * random.normal()));
    const pointers = Object.values(place(cars));
    expect(pointers.length).toBeGreaterThan(0);
    for (const [index, box] of pointers.entries()) {
      expect(contains(area, box)).toBe(true);
      expect([...buttons, ...pointers.slice(0, index)].some((other) => overlaps(box, other))).toBe(false);
    }
  }
});
