import { workerData } from 'node:worker_threads';
import { openMapDatabase } from '../map-database.js';
import { amenityFinder } from './amenities.js';
import { reverseGeocoder } from './reverse.js';
import { placeSearch } from './search.js';
import { answerCalls } from '../worker-calls.js';

const db = openMapDatabase(workerData.mapDir);
const amenities = amenityFinder(db);
const ofKinds = db.prepare(
  `SELECT label, detail, kind, lat, lon FROM places WHERE kind IN (SELECT value FROM json_each(@kinds))
   ORDER BY (lat - @lat) * (lat - @lat) + (lon - @lon) * (lon - @lon) LIMIT @limit`,
);

// Made on first use, because it loads the map's words.
let search;

answerCalls({
  search: (query) => (search ??= placeSearch(db, { bounds: workerData.bounds, amenities }))(query),
  reverse: reverseGeocoder(db),
  placesAlong: amenities.along,
  placesOfKinds: ({ kinds, near, limit }) =>
    ofKinds.all({ kinds: JSON.stringify(kinds), lat: near.lat, lon: near.lon, limit }),
});
