import { workerData } from 'node:worker_threads';
import { openMapDatabase } from './map-database.js';
import { reverseGeocoder } from './search/reverse.js';
import { placeSearch } from './search/search.js';
import { tileReader } from './tiles/cut-tile.js';
import { answerCalls } from './worker-calls.js';

const db = openMapDatabase(workerData.mapDir);
const ofKinds = db.prepare(
  `SELECT label, detail, kind, lat, lon FROM places WHERE kind IN (SELECT value FROM json_each(@kinds))
   ORDER BY (lat - @lat) * (lat - @lat) + (lon - @lon) * (lon - @lon) LIMIT @limit`,
);

// Made on first use, because it loads the map's words and the thread that cuts tiles never searches.
let search;

answerCalls({
  search: (query) => (search ??= placeSearch(db))(query),
  reverse: reverseGeocoder(db),
  tile: tileReader(db),
  placesOfKinds: ({ kinds, near, limit }) =>
    ofKinds.all({ kinds: JSON.stringify(kinds), lat: near.lat, lon: near.lon, limit }),
});
