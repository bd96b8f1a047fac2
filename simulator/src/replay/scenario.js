const isNumber = Number.isFinite;
const isListOf = (value, isItem) => Array.isArray(value) && value.every(isItem);
const isPair = (pair) => Array.isArray(pair) && isNumber(pair[0]) && isNumber(pair[1]);

function carProblem(car) {
  if (typeof car?.name !== 'string') return 'needs a name';
  if (!isListOf(car.fixes, (fix) => Array.isArray(fix) && isNumber(fix[0]))) {
    return 'needs fixes: [[ms, lat, lon, speedKmh, headingDeg, accuracyM], …]';
  }
  if (!isListOf(car.outages ?? [], isPair)) return 'needs outages: [[fromMs, toMs], …]';
  if (!isNumber(car.clockSkewMs ?? 0) || !isNumber(car.latencyMs ?? 0) || car.latencyMs < 0) {
    return 'needs numbers for clockSkewMs and latencyMs';
  }
  return null;
}

/** Throws an Error that names what is wrong with the scenario. */
export function checkScenario(scenario) {
  if (!(isNumber(scenario?.durationS) && scenario.durationS >= 0))
    throw new Error('durationS must be a number of seconds.');
  if (scenario.route !== null && !(isListOf(scenario.route, isPair) && scenario.route.length >= 2)) {
    throw new Error('route must be two or more [lat, lon] pairs, or null.');
  }
  if (!Array.isArray(scenario.cars) || scenario.cars.length === 0)
    throw new Error('cars must list at least one car.');
  scenario.cars.forEach((car, i) => {
    const problem = carProblem(car);
    if (problem) throw new Error(`Car ${i + 1} ${problem}.`);
    if (scenario.cars.findIndex(({ name }) => name === car.name) < i)
      throw new Error(`Two cars are named ${car.name}.`);
  });
}
