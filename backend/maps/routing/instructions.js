const PHRASES = {
  depart: 'Set off',
  straight: 'Continue straight',
  slightLeft: 'Bear left',
  left: 'Turn left',
  sharpLeft: 'Turn sharp left',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  uturn: 'Make a U-turn',
  keepLeft: 'Keep left',
  keepRight: 'Keep right',
  rampLeft: 'Take the slip road on the left',
  rampRight: 'Take the slip road on the right',
  merge: 'Merge',
};

const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinalRules = new Intl.PluralRules('en', { type: 'ordinal' });
const ordinal = (number) => `${number}${ORDINAL_SUFFIXES[ordinalRules.select(number)]}`;

function exitAction(turn, exitNumber) {
  if (turn === 'rampLeft') return `Take exit ${exitNumber} on the left`;
  if (turn === 'rampRight') return `Take exit ${exitNumber} on the right`;
  return `${PHRASES[turn]} to take exit ${exitNumber}`;
}

function action({ turn, exit, exitNumber }) {
  if (turn !== 'roundabout') return exitNumber ? exitAction(turn, exitNumber) : PHRASES[turn];
  return exit ? `At the roundabout, take the ${ordinal(exit)} exit` : 'Enter the roundabout';
}

function instructionFor(maneuver) {
  const { turn, street, toward, staysOnStreet, isCarTrain, isLast } = maneuver;
  if (turn === 'arrive') return isLast ? 'Arrive at your destination' : 'Arrive at your stop';
  if (turn === 'ferry') return `Take the ${isCarTrain ? 'car train' : 'ferry'}${street ? `: ${street}` : ''}`;
  const link = turn === 'depart' ? 'on' : staysOnStreet ? 'to stay on' : 'onto';
  return [action(maneuver), street && `${link} ${street}`, toward && `towards ${toward}`]
    .filter(Boolean)
    .join(' ');
}

/** A route's step for a maneuver `atM` along its line. */
export function stepAt(atM, maneuver) {
  const { turn, street = null, exit, exitDeg, exitNumber } = maneuver;
  return {
    atM,
    turn,
    street,
    ...(exit && { exit }),
    ...(exitDeg !== undefined && { exitDeg }),
    ...(exitNumber && { exitNumber }),
    instruction: instructionFor(maneuver),
  };
}
