import { formatShortDistance } from '@convoy/core/units/format';

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** This close, as when driving the route backwards, a direction to it would be noise. */
const BESIDE_THE_LINE_M = 25;

const compassPoint = (bearingDeg) => COMPASS[Math.round(((bearingDeg + 360) % 360) / 45) % COMPASS.length];

/** What the guidance banner shows: an icon's `turn`, then a `distance` or a `title`, and a `text` below. */
export function guidanceWords(guide, { hasFix, headingDeg }, units) {
  const { mode, maneuver, back, drivingSide, nextEtaS, destinationEtaS } = guide;
  if (mode === 'arrived') return { turn: 'arrive', title: 'Arrived', text: 'You are at the destination' };
  if (mode === 'backToLine' && back?.distanceM < BESIDE_THE_LINE_M) {
    return { turn: 'noRoute', title: 'Off course', text: 'Check your direction on the map' };
  }
  if (mode === 'backToLine' && back) {
    return {
      turn: 'straight',
      turnDeg: Math.round(back.bearingDeg - (headingDeg ?? 0)),
      distance: formatShortDistance(back.distanceM, units),
      text: `The route is ${compassPoint(back.bearingDeg)} of you`,
    };
  }
  if (maneuver) {
    const { exit, instruction, distanceM } = maneuver;
    const turn = maneuver.turn === 'arrive' && nextEtaS < destinationEtaS ? 'stop' : maneuver.turn;
    return { turn, exit, drivingSide, distance: formatShortDistance(distanceM, units), text: instruction };
  }
  if (!hasFix) return { turn: 'waiting', title: 'No GPS yet', text: 'Guidance starts with your position' };
  if (mode === 'noRoute') return { turn: 'noRoute', title: 'No route', text: 'Find your way by the map' };
  return { turn: 'noRoute', title: 'One moment', text: 'Finding the way' };
}
