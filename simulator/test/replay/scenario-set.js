import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { openTestRoads } from '../../../test-support/maps.js';
import { seededRandom } from '../../../test-support/random.js';
import { convoyOn } from './convoys.js';
import { convoyFrom } from './recordings.js';
import { randomRoute, SHAPES } from './routes.js';

const ON_SHAPES = {
  hairpins: { errorM: 5 },
  'figure-of-eight': { lights: 2, outages: true },
  laps: { cars: 4 },
  'date-line': { cars: 12, errorM: 2.5 },
};

const ON_MAPS = {
  liechtenstein: {
    tunnel: [
      { withinM: 6000, minM: 7000 },
      { tunnel: true, outages: true },
    ],
    'out-and-back': [{ withinM: 2500, minM: 5000, andBack: true }, { lights: 2 }],
  },
  monaco: {
    'town-loop': [
      { withinM: 1200, minM: 5000, stops: 4, andBack: true },
      { errorM: 7, lights: 6 },
    ],
  },
  'kings-county': {
    detour: [{ withinM: 9000, minM: 9000 }, { detour: true }],
    'return-leg': [
      { withinM: 3000, minM: 8000, andBack: true },
      { fromM: 3500, outages: true },
    ],
  },
};

const RECEIVERS = ['rotterdam-globalsat', 'rotterdam-s9', 'rotterdam-p20'];

/** Writes one scenario of each kind, each beside its truth, and gives their paths. */
export async function writeScenarioSet(dir, seed) {
  const random = seededRandom(seed);
  const files = [];
  const write = (name, { scenario, truth }) => {
    const file = path.join(dir, `${name}-${seed}`);
    writeFileSync(`${file}.json`, JSON.stringify(scenario));
    writeFileSync(`${file}.truth.json`, JSON.stringify(truth));
    files.push(`${file}.json`);
  };
  for (const [name, options] of Object.entries(ON_SHAPES))
    write(name, convoyOn(SHAPES[name], random, options));
  for (const [map, kinds] of Object.entries(ON_MAPS)) {
    const roads = await openTestRoads(map);
    for (const [name, [where, options]] of Object.entries(kinds)) {
      write(`${map}-${name}`, convoyOn(await randomRoute(roads, random, where), random, options));
    }
    await roads.close();
  }
  write('rotterdam', convoyFrom(RECEIVERS, random, { fromS: random.between(1600, 2700), durationS: 400 }));
  return files;
}
