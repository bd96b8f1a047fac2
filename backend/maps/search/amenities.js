import { distanceM } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { aheadOnLine } from '@convoy/core/places/ahead';
import { prepareLine } from '@convoy/core/route/line';
import { MAX_PLACES, MAX_PLACES_AHEAD } from '@convoy/core/schemas/places';
import { KINDS } from './kinds.js';
import { KIND_WORDS } from './spellings.js';

// Twice a list's worth, since places that are mapped twice are dropped later.
const NEAREST_COUNT = 2 * MAX_PLACES;
// A station this near the road is on the way. A further one is offered only where there is room in the list.
const ON_THE_WAY_M = 300;
const SAME_STATION_M = 30;
const FIRST_KEPT = MAX_PLACES_AHEAD / 2;

/** A station is often mapped twice: by its name, and again as pumps or a roof with none. */
function withoutTwins(stations) {
  const isUnnamed = ({ label, kind }) => label === KINDS[kind].unnamed;
  const namedBeside = (index) =>
    stations.slice(Math.max(index - 2, 0), index + 3).filter((other) => !isUnnamed(other));
  return stations.filter(
    (station, index) =>
      !isUnnamed(station) || !namedBeside(index).some((other) => distanceM(station, other) < SAME_STATION_M),
  );
}

/** The first few, then the one nearest the road in each equal stretch, so that a city does not fill the list. */
function spreadAlong(stations) {
  if (stations.length <= MAX_PLACES_AHEAD) return stations;
  const kept = new Set(stations.filter(({ offM }) => offM <= ON_THE_WAY_M).slice(0, FIRST_KEPT));
  const stretchM = (stations.at(-1).aheadM + 1) / (MAX_PLACES_AHEAD - FIRST_KEPT);
  const byOffset = stations.toSorted((a, b) => a.offM - b.offM);
  const stretches = new Set();
  for (const station of byOffset) {
    const stretch = Math.floor(station.aheadM / stretchM);
    if (!stretches.has(stretch)) kept.add(station);
    stretches.add(stretch);
  }
  for (const station of byOffset) if (kept.size < MAX_PLACES_AHEAD) kept.add(station);
  return stations.filter((station) => kept.has(station));
}

/** Finds places by kind and position alone. Where all of a kind are is read once, on first use. */
export function amenityFinder(db) {
  const placeWithId = db.prepare('SELECT * FROM places WHERE id = ?');
  const withWord = db.prepare(
    `SELECT id, lat, lon FROM places
     WHERE id IN (SELECT rowid FROM place_words WHERE place_words MATCH ?) AND kind = ?`,
  );
  const spotsByKind = new Map();

  function spotsOf(kind) {
    if (!spotsByKind.has(kind)) spotsByKind.set(kind, withWord.all(KIND_WORDS.get(kind)[0], kind));
    return spotsByKind.get(kind);
  }

  return {
    nearest(kind, near) {
      const lonScale = Math.cos((near.lat * Math.PI) / 180);
      const best = [];
      for (const { id, lat, lon } of spotsOf(kind)) {
        const squared = (lat - near.lat) ** 2 + ((lon - near.lon) * lonScale) ** 2;
        if (squared >= best[NEAREST_COUNT - 1]?.squared) continue;
        best.splice(best.findLastIndex((other) => other.squared <= squared) + 1, 0, { id, squared });
        best.splice(NEAREST_COUNT);
      }
      return best.map(({ id }) => placeWithId.get(id));
    },

    /** The places of a kind beside an encoded line, in the order in which it passes them. */
    along({ kind, line: encoded, maxOffM }) {
      const line = prepareLine(decodePolyline(encoded));
      const passed = spotsOf(kind).flatMap((spot) => {
        const ahead = aheadOnLine(line, spot, { maxOffM });
        return ahead ? { ...placeWithId.get(spot.id), ...ahead } : [];
      });
      const stations = withoutTwins(passed.sort((a, b) => a.aheadM - b.aheadM));
      return spreadAlong(stations).map(({ label, detail, lat, lon, aheadM, offM }) => ({
        label,
        detail,
        kind,
        lat,
        lon,
        aheadM: Math.round(aheadM),
        offM: Math.round(offM),
      }));
    },
  };
}
