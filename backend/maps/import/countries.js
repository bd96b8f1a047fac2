import { driveSide, feature, featuresContaining, iso1A2Code } from '@rapideditor/country-coder';
import { SetupError } from '../../errors.js';

const MARGIN_DEG = 0.5;
// Countries that have no one side in the library, because of a territory that drives on the other.
const MAINLAND_SIDES = { GB: 'left', US: 'right', CN: 'right' };

export const drivingSideAt = ({ lat, lon }) => driveSide([lon, lat]);

export function countryNamed(text) {
  const code = feature(text)?.properties.iso1A2;
  const drivingSide = code && (driveSide(code) ?? MAINLAND_SIDES[code]);
  if (!drivingSide) {
    throw new SetupError(`"${text}" is not a country code. Give --country two letters, such as FR or GB.`);
  }
  return { code, drivingSide };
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
  const counts = new Map();
  for (const { lat, lon } of samples) {
    const territory = featuresContaining([lon, lat]).find(({ geometry }) => geometry);
    if (territory) counts.set(territory, (counts.get(territory) ?? 0) + 1);
  }
  return [...counts.keys()]
    .sort((a, b) => counts.get(b) - counts.get(a))
    .map(({ properties, geometry }) => ({
      code: iso1A2Code(properties.id) ?? 'XX',
      drivingSide: properties.driveSide,
      rings: geometry.coordinates.map(([outer]) => outer),
    }));
}

/**
 * The areas that tell the router which side to drive on, as `{code, drivingSide, rings}`, main one first.
 * One box covers the whole map, unless it spans countries that drive on different sides.
 */
export function drivingAreas({ bounds, samples, spots }, chosenCountry) {
  const found = chosenCountry ? [chosenCountry] : territoriesUnder([...samples, ...spots]);
  if (found.length === 0) {
    throw new SetupError('its roads lie in no known country. Name one with --country, such as --country FR.');
  }
  const hasOneSide = found.every(({ drivingSide }) => drivingSide === found[0].drivingSide);
  return hasOneSide ? [{ ...found[0], rings: [boxRing(bounds)] }] : found;
}
