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

function action({ turn, exit }) {
  if (turn !== 'roundabout') return PHRASES[turn];
  return exit ? `At the roundabout, take the ${ordinal(exit)} exit` : 'Enter the roundabout';
}

function instructionFor({ turn, street, exit, toward, staysOnStreet, isLast }) {
  if (turn === 'arrive') return isLast ? 'Arrive at your destination' : 'Arrive at your stop';
  if (turn === 'ferry') return street ? `Take the ferry: ${street}` : 'Take the ferry';
  const link = turn === 'depart' ? 'on' : staysOnStreet ? 'to stay on' : 'onto';
  return [action({ turn, exit }), street && `${link} ${street}`, toward && `towards ${toward}`]
    .filter(Boolean)
    .join(' ');
}

/** A route's step for a maneuver `atM` along its line. */
export function stepAt(atM, maneuver) {
  const { turn, street = null, exit } = maneuver;
  return { atM, turn, street, ...(exit && { exit }), instruction: instructionFor(maneuver) };
}
