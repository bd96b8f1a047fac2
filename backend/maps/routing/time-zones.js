// Valhalla judges a seasonal or hourly restriction in the road's own time zone, and never applies one to a road
// that has none.
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import zoneAt from '@photostructure/tz-lookup';
import Database from 'better-sqlite3';

// Valhalla aborts on a name that is only another zone's alias, such as Europe/Vaduz. So a map gets whichever of
// these, all of which it knows, keeps the same time.
const KNOWN_ZONES = [
  ...Array.from({ length: 27 }, (_, index) => index - 14).map((west) =>
    west === 0 ? 'Etc/GMT' : `Etc/GMT${west > 0 ? '+' : ''}${west}`,
  ),
  ...`Europe/London Europe/Paris Europe/Athens Atlantic/Azores Africa/Cairo Africa/Casablanca Asia/Jerusalem
    Asia/Tehran Asia/Kabul Asia/Kolkata Asia/Kathmandu Asia/Yangon Australia/Darwin Australia/Adelaide
    Australia/Sydney Pacific/Auckland America/Anchorage America/Los_Angeles America/Denver America/Chicago
    America/New_York America/Halifax America/St_Johns America/Nuuk America/Santiago`.split(/\s+/),
];
const CELL_DEG = 0.05;
const MAX_CELLS = 400;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function weeklyOffsets(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', year: 'numeric' });
  return Array.from({ length: 52 }, (_, week) => format.format(Date.now() + week * WEEK_MS));
}

const knownZones = new Map();

function knownZoneFor(zone) {
  if (!knownZones.has(zone)) {
    const wanted = weeklyOffsets(zone);
    const weeksAlike = KNOWN_ZONES.map(
      (known) => weeklyOffsets(known).filter((offset, week) => offset === wanted[week]).length,
    );
    knownZones.set(zone, KNOWN_ZONES[weeksAlike.indexOf(Math.max(...weeksAlike))]);
  }
  return knownZones.get(zone);
}

export const knownZoneAt = ({ lat, lon }) => knownZoneFor(zoneAt(lat, lon));

/** The edges of the cells that cover a span of degrees, with one to spare on each side. */
function cellEdges(from, to, limit) {
  const step = Math.max(CELL_DEG, (to - from) / MAX_CELLS);
  const [first, last] = [Math.max(from - step, -limit), Math.min(to + step, limit)];
  const count = Math.ceil((last - first) / step);
  return Array.from({ length: count + 1 }, (_, index) => first + ((last - first) * index) / count);
}

/** The zones along a parallel, each `{zone, west}`. The sea has no summer time, so it takes the zone of a coast. */
function zonesAlong(lat, lons) {
  const cells = lons
    .slice(1)
    .map((east, index) => ({ west: lons[index], zone: zoneAt(lat, (lons[index] + east) / 2) }));
  const onLand = cells.filter(({ zone }) => !zone.startsWith('Etc/'));
  const known = (onLand.length ? onLand : cells).map(({ west, zone }) => ({
    west,
    zone: knownZoneFor(zone),
  }));
  return known
    .filter(({ zone }, index) => zone !== known[index - 1]?.zone)
    .map((run, index) => (index ? run : { ...run, west: lons[0] }));
}

/** Boxes that cover the map, each `{zone, rings}` and within one time zone. Most maps need one. */
export function zoneAreas(bounds) {
  const lats = cellEdges(bounds.south, bounds.north, 90);
  const lons = cellEdges(bounds.west, bounds.east, 180);
  const rows = lats
    .slice(1)
    .map((north, index) => ({ south: lats[index], runs: zonesAlong((lats[index] + north) / 2, lons) }));
  const bands = rows.filter(({ runs }, index) => !isDeepStrictEqual(runs, rows[index - 1]?.runs));
  return bands.flatMap(({ south, runs }, band) =>
    runs.map(({ zone, west }, run) => {
      const [north, east] = [bands[band + 1]?.south ?? lats.at(-1), runs[run + 1]?.west ?? lons.at(-1)];
      return {
        zone,
        rings: [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      };
    }),
  );
}

const listIn = (mapDir) => path.join(mapDir, 'time-zones.json');

export const hasTimeZones = (mapDir) => existsSync(listIn(mapDir));

/**
 * Turns `timezone`, which Valhalla has built as a table of countries from the `zoneAreas`, into its table of time
 * zones. That way the outlines are in SpatiaLite's form and indexed.
 */
export async function writeTimeZones({ mapDir, timezone }, areas, areaName) {
  const zones = areas.map(({ zone }) => zone);
  const db = new Database(timezone);
  // The other tables' triggers call SpatiaLite functions, which this SQLite lacks.
  db.pragma('foreign_keys = OFF');
  db.pragma('legacy_alter_table = ON');
  db.exec(`
    ALTER TABLE admins RENAME TO tz_world;
    ALTER TABLE idx_admins_geom RENAME TO idx_tz_world_geom;
    ALTER TABLE tz_world ADD COLUMN TZID TEXT;
    UPDATE geometry_columns SET f_table_name = 'tz_world' WHERE f_table_name = 'admins'`);
  const update = db.prepare('UPDATE tz_world SET TZID = ? WHERE name = ?');
  db.transaction(() => zones.forEach((zone, index) => update.run(zone, areaName(index))))();
  db.close();
  await writeFile(listIn(mapDir), JSON.stringify([...new Set(zones)]));
}
