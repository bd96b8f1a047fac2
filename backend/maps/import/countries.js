import { driveSide, feature } from '@rapideditor/country-coder';
import { SetupError } from '../../errors.js';

const MARGIN_DEG = 0.5;
const TERRITORY = { level: 'territory', withProp: 'iso1A2' };

function describe(region) {
  const { iso1A2, nameEn, driveSide } = region.properties;
  return { code: iso1A2, name: nameEn, drivingSide: driveSide ?? 'right' };
}

export function countryNamed(code) {
  const region = feature(code.trim());
  if (!region?.properties.iso1A2) {
    throw new SetupError(`"${code}" is not a country code. Give --country two letters, such as FR or GB.`);
  }
  return describe(region);
}

function boxRing({ south, west, north, east }) {
  const [left, right] = [Math.max(west - MARGIN_DEG, -180), Math.min(east + MARGIN_DEG, 180)];
  const [bottom, top] = [Math.max(south - MARGIN_DEG, -90), Math.min(north + MARGIN_DEG, 90)];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
    [left, bottom],
  ];
}

/** The territories under the sampled roads, with their rough outlines, most roads first. */
function territoriesUnder(samples) {
  const found = new Map();
  for (const { lat, lon } of samples) {
    const region = feature([lon, lat], TERRITORY);
    if (!region) continue;
    const outlined = feature([lon, lat], { level: 'subterritory' });
    if (!found.has(region)) found.set(region, { ...describe(region), count: 0, outlines: new Set() });
    found.get(region).count++;
    if (outlined?.geometry) found.get(region).outlines.add(outlined.geometry.coordinates);
  }
  return [...found.values()].sort((a, b) => b.count - a.count);
}

/**
 * The areas that tell the router which side to drive on, as `{code, name, drivingSide, rings}`, main one first.
 * One box covers the whole map, unless it spans countries that drive on different sides.
 */
export function drivingAreas({ bounds, samples }, chosenCountry) {
  const found = chosenCountry ? [chosenCountry] : territoriesUnder(samples);
  if (found.length === 0) {
    throw new SetupError('its roads lie in no known country. Name one with --country, such as --country FR.');
  }
  if (found.every(({ drivingSide }) => drivingSide === found[0].drivingSide)) {
    return [{ ...found[0], rings: [boxRing(bounds)] }];
  }
  return found.map((area) => ({ ...area, rings: [...area.outlines].flat().map(([outer]) => outer) }));
}

export const drivingSideAt = ({ lat, lon }) => driveSide([lon, lat]);
