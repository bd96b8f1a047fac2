import { guidanceWords } from '../../src/components/live/guidance-words';
import { GRID, strokesOf } from '../../src/components/live/maneuver-shapes';

const HEADING_EAST = { hasFix: true, headingDeg: 90 };
const lost = (back) => guidanceWords({ mode: 'backToLine', back }, HEADING_EAST, 'km');

test('with no route back, the arrow points at the line as seen from the driving seat', () => {
  expect(lost({ bearingDeg: 0, distanceM: 420 })).toMatchObject({
    turnDeg: -90,
    distance: '420 m',
    text: 'The route is north of you',
  });
});

test('a car going the wrong way on the line is given no direction to it', () => {
  expect(lost({ bearingDeg: 270, distanceM: 3 })).toEqual({
    turn: 'noRoute',
    title: 'Off course',
    text: 'Check your direction on the map',
  });
});

test('a maneuver follows the units, and only the last stop has the flag', () => {
  const maneuver = { turn: 'arrive', instruction: 'Arrive', distanceM: 3219 };
  const words = (nextEtaS) =>
    guidanceWords({ mode: 'onLine', maneuver, nextEtaS, destinationEtaS: 600 }, HEADING_EAST, 'mi');
  expect(words(200)).toMatchObject({ turn: 'stop', distance: '2.0 mi' });
  expect(words(600).turn).toBe('arrive');
});

test('without a fix, a turn is marked as an estimate, and nothing old is shown as current', () => {
  const blind = { ...HEADING_EAST, noFix: true };
  const maneuver = { turn: 'rampRight', instruction: 'Take exit 8', distanceM: 700 };
  expect(guidanceWords({ mode: 'onLine', maneuver, estimated: true }, blind, 'km')).toMatchObject({
    distance: '~700 m',
    note: 'No GPS · estimated',
  });
  const back = { bearingDeg: 0, distanceM: 110 };
  for (const guide of [{ mode: 'backToLine', back }, { mode: 'onLine' }, { mode: 'idle' }])
    expect(guidanceWords(guide, blind, 'km').title).toBe('No GPS');
});

test.each([
  ['left', 'right', -90],
  ['right', 'right', 90],
  ['left', 'left', -90],
  ['right', 'left', 90],
])('a roundabout’s arrow points %s when driving on the %s', (side, drivingSide, exitDeg) => {
  const [[tipX]] = strokesOf('roundabout', drivingSide, exitDeg).strong.at(-1);
  expect(tipX < GRID / 2 ? 'left' : 'right').toBe(side);
});
