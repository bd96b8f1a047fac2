// Valhalla judges a seasonal or hourly restriction in the road's own time zone, and never applies one to a road
// that has none.
import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { boundsOf } from '@convoy/core/geo/bounds';
import { wrapLon } from '@convoy/core/geo/distance';
import zoneAt from '@photostructure/tz-lookup';
import Database from 'better-sqlite3';

const listIn = (mapDir) => path.join(mapDir, 'time-zones.json');

export const hasTimeZones = (mapDir) => existsSync(listIn(mapDir));

function zoneOf({ rings }) {
  const outline = rings.reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
  const { south, west, north, east } = boundsOf(outline.map(([lon, lat]) => ({ lat, lon })));
  return zoneAt((south + north) / 2, wrapLon((west + east) / 2));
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
