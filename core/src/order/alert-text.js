import { formatShortDistance } from '../units/format.js';

const NAMES_SAID = 3;

const PHRASES = {
  stale: 'lost signal',
  offRoute: 'left the route',
  stopped: 'stopped',
  behind: 'dropped far back',
};

function listNames(names) {
  const said = names.length > NAMES_SAID ? [...names.slice(0, 2), `${names.length - 2} others`] : names;
  return said.length === 1 ? said[0] : `${said.slice(0, -1).join(', ')} and ${said[said.length - 1]}`;
}

/** Where the nearest of some cars is: ", 1.2 km behind". For my own car, where the others are. */
function whereText(cars, meId, units) {
  const mine = cars.find((car) => car.userId === meId);
  const [nearest] = mine ? [mine] : [...cars].sort((a, b) => a.awayM - b.awayM);
  if (!Number.isFinite(nearest.awayM)) return '';
  const distance = formatShortDistance(nearest.awayM, units);
  return mine ? `, ${distance} from the convoy` : `, ${distance} ${nearest.side ?? 'away'}`;
}

/** One line for the banner, the voice and the notification: "Red van and Camper have stopped, 1.2 km behind." */
export function alertText({ lost, back, meId }, nameOf, units) {
  const subject = (userIds, one, several) => {
    const others = userIds.filter((userId) => userId !== meId).map((userId) => nameOf(userId));
    const names = userIds.includes(meId) ? ['You', ...others] : others;
    return `${listNames(names)} ${userIds.length === 1 && others.length === 1 ? one : several}`;
  };
  const sentences = Object.entries(PHRASES).flatMap(([reason, phrase]) => {
    const cars = lost.filter((car) => car.reason === reason);
    const userIds = cars.map((car) => car.userId);
    return cars.length
      ? [`${subject(userIds, 'has', 'have')} ${phrase}${whereText(cars, meId, units)}.`]
      : [];
  });
  if (back.length) sentences.push(`${subject(back, 'is', 'are')} back with the convoy.`);
  return sentences.join(' ');
}
