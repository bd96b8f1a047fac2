import { guidanceWords } from '../../src/components/live/guidance-words';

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
