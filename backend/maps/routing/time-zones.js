// Valhalla judges a seasonal or hourly restriction in the road's own time zone, and never applies one to a road
// that has none.
import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boundsOf } from '@convoy/core/geo/bounds';
import { wrapLon } from '@convoy/core/geo/distance';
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
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function weeklyOffsets(timeZone) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', year: 'numeric' });
  return Array.from({ length: 52 }, (_, week) => format.format(Date.now() + week * WEEK_MS));
}

export function knownZoneAt({ lat, lon }) {
  const wanted = weeklyOffsets(zoneAt(lat, lon));
  const weeksAlike = KNOWN_ZONES.map(
    (zone) => weeklyOffsets(zone).filter((offset, week) => offset === wanted[week]).length,
  );
  return KNOWN_ZONES[weeksAlike.indexOf(Math.max(...weeksAlike))];
}

const listIn = (mapDir) => path.join(mapDir, 'time-zones.json');

export const hasTimeZones = (mapDir) => existsSync(listIn(mapDir));

function zoneOf({ rings }) {
  const outline = rings.reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
  const { south, west, north, east } = boundsOf(outline.map(([lon, lat]) => ({ lat, lon })));
  return knownZoneAt({ lat: (south + north) / 2, lon: wrapLon((west + east) / 2) });
}

/**
 * Writes the builder's table of time zones to `timezone`, giving each area the zone of its middle. It is a copy
 * of the table of countries in `admin`, whose outlines are already in SpatiaLite's form and indexed.
 */
export async function writeTimeZones({ mapDir, admin, timezone }, areas, areaName) {
  const zones = areas.map(zoneOf);
  await copyFile(admin, timezone);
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
  zones.forEach((zone, index) => update.run(zone, areaName(index)));
  db.close();
  await writeFile(listIn(mapDir), JSON.stringify(zones));
}
