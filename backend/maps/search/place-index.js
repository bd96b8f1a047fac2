import { distanceM } from '@convoy/core/geo/distance';
import { toPosition } from '../map-database.js';
import { KINDS } from './kinds.js';
import { CELL_MARK, cellsOf, wordsOf } from './words.js';

const TOWN_CELL_DEG = 0.2;

/** Names the settlement that a point belongs to: the nearest, allowing for size. */
function townFinder() {
  const cells = new Map();
  const keyOf = (lat, lon) => Math.floor(lat / TOWN_CELL_DEG) * 10_000 + Math.floor(lon / TOWN_CELL_DEG);
  return {
    add(town) {
      for (const north of [-TOWN_CELL_DEG, 0, TOWN_CELL_DEG]) {
        for (const east of [-TOWN_CELL_DEG, 0, TOWN_CELL_DEG]) {
          const key = keyOf(town.lat + north, town.lon + east);
          if (!cells.has(key)) cells.set(key, []);
          cells.get(key).push(town);
        }
      }
    },
    nameAt(lat, lon, rank) {
      let best = { label: null, share: 1 };
      for (const town of cells.get(keyOf(lat, lon)) ?? []) {
        if (town.rank >= rank || Math.abs(town.lat - lat) * 111_000 > town.reachM * best.share) continue;
        const share = distanceM(town, { lat, lon }) / town.reachM;
        if (share < best.share) best = { label: town.label, share };
      }
      return best.label;
    },
  };
}

// A street or postcode is one place in each town that it runs through, at its longest piece. Other places that are mapped
// twice, as a point and as an outline, become one. Ids follow rank and length, so likelier matches come first.
const MERGE = `
  INSERT INTO places (label, detail, kind, aliases, lat, lon)
  SELECT label, nullif(concat_ws(', ', street, nullif(town, label)), ''), kind, aliases, lat, lon
  FROM (
    SELECT *, max(size) FROM found
    GROUP BY kind, label, CASE WHEN kind IN ('street', 'postcode') THEN coalesce(town, round(lat, 1) || round(lon, 1))
      ELSE round(lat, 3) || ' ' || round(lon, 3) END
  )
  ORDER BY rank, length(label), label;
`;

const INDEX = `
  INSERT INTO place_words (rowid, words) SELECT id, index_words(label, detail, kind, aliases, lat, lon) FROM places;
  INSERT INTO place_words (place_words) VALUES ('optimize');
  CREATE VIRTUAL TABLE temp.vocabulary USING fts5vocab (main, place_words, row);
  INSERT INTO words SELECT term FROM vocabulary WHERE term NOT LIKE '${CELL_MARK}%';
  INSERT INTO place_boxes
  SELECT id, position(lat, lon, 0), position(lat, lon, 0), position(lat, lon, 1), position(lat, lon, 1) FROM places;
`;

function indexWords(label, detail, kind, aliases, lat, lon) {
  const words = wordsOf([label, detail, aliases, KINDS[kind].words].join(' '));
  return [...words, ...cellsOf({ lat, lon })].join(' ');
}

/** Collects places during an import, then builds the tables that search reads. */
export function placeIndexWriter(db) {
  const towns = townFinder();
  db.exec('CREATE TEMP TABLE found (label, kind, rank, aliases, street, town, lat, lon, size)');
  const insert = db.prepare('INSERT INTO found VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  return {
    add({ label, kind, aliases, street, town }, { lat, lon }, size = 0) {
      const { rank, reachM } = KINDS[kind];
      insert.run(label, kind, rank, aliases, street, town, lat, lon, size);
      if (reachM) towns.add({ label, lat, lon, rank, reachM });
    },
    finish() {
      db.function('town_at', towns.nameAt);
      db.function('index_words', indexWords);
      db.function('position', (lat, lon, axis) => toPosition({ lat, lon })[axis]);
      db.exec('UPDATE found SET town = town_at(lat, lon, rank) WHERE town IS NULL');
      db.exec(MERGE).exec(INDEX);
    },
  };
}
