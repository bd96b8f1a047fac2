const ROUNDABOUT_EXIT = 27;

// Valhalla's maneuver types (directions.proto). Those left out, such as a change of name, need no instruction.
const TURNS = new Map(
  Object.entries({
    depart: [1, 2, 3],
    straight: [8, 17, 22, 29],
    slightRight: [9],
    right: [10],
    sharpRight: [11],
    uturn: [12, 13],
    sharpLeft: [14],
    left: [15],
    slightLeft: [16],
    rampRight: [18, 20],
    rampLeft: [19, 21],
    keepRight: [23],
    keepLeft: [24],
    merge: [25, 37, 38],
    roundabout: [26],
    ferry: [28],
  }).flatMap(([turn, types]) => types.map((type) => [type, turn])),
);

/** A road's number is what the signs show, and is shorter to say than its name. */
function streetOf({ firstNames, names, signedRoads }) {
  const all = firstNames ?? names ?? signedRoads ?? [];
  return (all.find(({ isNumber }) => isNumber) ?? all[0])?.text ?? null;
}

const isFerry = ({ type, hasShip }) => hasShip || TURNS.get(type) === 'ferry';

const ROAD_KINDS = {
  tolls: ({ hasToll }) => hasToll,
  motorways: ({ hasMotorway }) => hasMotorway,
  ferries: isFerry,
  unpaved: ({ hasUnpaved }) => hasUnpaved,
};

/** Which kinds of road that can be avoided these maneuvers use. */
export const roadKindsOf = (maneuvers) =>
  Object.keys(ROAD_KINDS).filter((kind) => maneuvers.some(ROAD_KINDS[kind]));

export const ferriesOf = (maneuvers) =>
  maneuvers.filter(isFerry).map(({ index, endIndex }) => ({ index, endIndex }));

/** One leg's maneuvers in Convoy's terms. Entering and leaving a roundabout is one maneuver. */
export function readManeuvers(maneuvers) {
  return maneuvers.flatMap((maneuver, position) => {
    const turn = TURNS.get(maneuver.type);
    if (!turn) return [];
    const next = maneuvers[position + 1];
    const leaves = turn === 'roundabout' && next?.type === ROUNDABOUT_EXIT;
    const onto = leaves ? next : maneuver;
    return {
      index: maneuver.index,
      turn,
      street: turn === 'roundabout' && !leaves ? null : streetOf(onto),
      exit: leaves ? maneuver.exit : undefined,
      exitIndex: leaves ? next.index : undefined,
      exitNumber: maneuver.exitNumbers?.[0].text,
      isCarTrain: turn === 'ferry' && !maneuver.hasShip,
      toward: onto.signedPlaces?.[0].text,
      staysOnStreet: maneuver.staysOnStreet,
    };
  });
}
