import { formatShortDistance } from '@convoy/core/units/format';

const COMPASS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

/** This close, as when driving the route backwards, a direction to it would be noise. */
const BESIDE_THE_LINE_M = 25;

export const compassPoint = (bearingDeg) =>
  COMPASS[Math.round(((bearingDeg + 360) % 360) / 45) % COMPASS.length];

const NO_GPS = { turn: 'waiting', title: 'No GPS', text: 'Waiting for a signal' };

const arrowTo = ({ bearingDeg, distanceM }, headingDeg, units) => ({
  turn: 'straight',
  turnDeg: Math.round(bearingDeg - (headingDeg ?? 0)),
  distance: formatShortDistance(distanceM, units),
});

/**
 * What the guidance banner shows: an icon's `turn`, then a `distance` or a `title`, and a `text` below. `noFix`
 * says that the last fix is old, and `idle` is what to show when there is nowhere to guide to.
 */
export function guidanceWords(guide, { hasFix, noFix, headingDeg, idle }, units) {
  const { mode, maneuver, back, direct, estimated, toCar, drivingSide, nextEtaS, destinationEtaS } = guide;
  if (hasFix && (noFix || estimated) && !maneuver) return NO_GPS;
  if (idle && !toCar) return hasFix ? idle : { ...idle, turn: 'waiting', text: 'Waiting for GPS' };
  if (mode === 'arrived') return { turn: 'arrive', title: 'Arrived', text: 'You are at the destination' };
  if (mode === 'backToLine' && back?.distanceM < BESIDE_THE_LINE_M) {
    return { turn: 'noRoute', title: 'Off course', text: 'Check your direction on the map' };
  }
  if (mode === 'backToLine' && back) {
    return {
      ...arrowTo(back, headingDeg, units),
      text: `The route is ${compassPoint(back.bearingDeg)} of you`,
    };
  }
  if (maneuver) {
    const { exit, exitDeg, instruction, distanceM } = maneuver;
    const turn = maneuver.turn === 'arrive' && (toCar || nextEtaS < destinationEtaS) ? 'stop' : maneuver.turn;
    const distance = `${estimated ? '~' : ''}${formatShortDistance(distanceM, units)}`;
    const note = estimated ? 'No GPS · estimated' : undefined;
    return { turn, exit, exitDeg, drivingSide, distance, note, text: instruction };
  }
  if (!hasFix) return { turn: 'waiting', title: 'No GPS yet', text: 'Guidance starts with your position' };
  if (direct) {
    const text = `No route. ${toCar?.label ?? 'The stop'} is ${compassPoint(direct.bearingDeg)} of you, in a straight line`;
    return { ...arrowTo(direct, headingDeg, units), text };
  }
  if (mode === 'noRoute') return { turn: 'noRoute', title: 'No route', text: 'Find your way by the map' };
  return { turn: 'noRoute', title: 'One moment', text: 'Finding the way' };
}
