import { totalOf } from '@convoy/core/planning/preview';
import { formatDistance, formatDuration, formatShortDistance } from '@convoy/core/units/format';

export const ROAD_KINDS = {
  tolls: { label: 'Tolls', icon: 'coins' },
  motorways: { label: 'Motorways', icon: 'road' },
  ferries: { label: 'Ferries', icon: 'ferry' },
  unpaved: { label: 'Unpaved roads', icon: 'mound' },
};

const SAME_DISTANCE_M = 100;
const SAME_TIME_S = 30;
const ON_THE_ROAD_M = 75;

const dotted = (...texts) => texts.filter(Boolean).join(' · ');

export const lengthText = ({ distanceM, durationS }, units) =>
  dotted(formatDistance(distanceM, units), formatDuration(durationS));

/** `{text, tone}` about the way to the stop at `index`. The text is empty where the preview has no such leg. */
export function legNote(preview, index, units) {
  if (preview?.unrouted.includes(index)) return { text: 'No road leads here', tone: 'danger' };
  const leg = preview?.legs.find(({ to }) => to === index);
  if (index === 0 && leg?.distanceM < SAME_DISTANCE_M) return { text: 'You are here', tone: 'inkSoft' };
  const kinds = leg?.has.map((kind) => ROAD_KINDS[kind].label);
  return { text: leg ? dotted(lengthText(leg, units), ...kinds) : '', tone: 'inkSoft' };
}

/** "26.0 km longer and 31 min slower than now." */
export function changeText({ legs, before }, units) {
  const after = totalOf(legs);
  const [m, s] = [after.distanceM - before.distanceM, after.durationS - before.durationS];
  const changes = [
    Math.abs(m) >= SAME_DISTANCE_M && `${formatDistance(Math.abs(m), units)} ${m > 0 ? 'longer' : 'shorter'}`,
    Math.abs(s) >= SAME_TIME_S && `${formatDuration(Math.abs(s))} ${s > 0 ? 'slower' : 'faster'}`,
  ].filter(Boolean);
  return changes.length > 0 ? `${changes.join(' and ')} than now.` : 'The same distance and time as now.';
}

export function unroutedText(stops, { unrouted, line }) {
  const points = unrouted.map((index) => stops[index]);
  const names = points.filter(({ via }) => !via).map(({ label }) => label);
  const viaCount = points.length - names.length;
  if (viaCount > 0) names.push(viaCount === 1 ? 'a via point' : `${viaCount} via points`);
  return `No road leads to ${names.join(', ')}. ${line ? 'The route covers the rest.' : 'There will be no route.'}`;
}

/** Where a place is. With `isDriving` on a route, that is whether the route passes it, and roughly at what cost. */
export function placeText({ distanceM, aheadM, offM }, units, isDriving) {
  const short = (m) => formatShortDistance(m, units);
  if (aheadM != null) {
    return dotted(
      `${short(aheadM)} ahead`,
      offM > ON_THE_ROAD_M ? `detour about ${short(2 * offM)}` : 'on the route',
    );
  }
  return dotted(distanceM != null && `${short(distanceM)} away`, isDriving && 'not on the way');
}
