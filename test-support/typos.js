import fc from 'fast-check';
import { mapStore } from '../backend/maps/import/map-store.js';
import { openMapDatabase } from '../backend/maps/map-database.js';
import { importedMapDir } from './maps.js';

const EDITS = [
  (head, [, ...tail], letter) => [head, letter, tail],
  (head, [, ...tail]) => [head, tail],
  (head, tail, letter) => [head, letter, tail],
  (head, [first, second = '', ...tail]) => [head, second, first, tail],
];

/** Every place of a map, as search has it indexed. */
export async function placesOf(name) {
  const db = openMapDatabase((await mapStore(await importedMapDir(name)).current()).mapDir);
  const places = db.prepare('SELECT label, detail, kind, lat, lon FROM places').all();
  db.close();
  return places;
}

/**
 * Seeded `{place, text}` pairs, where the text is the place's label with one character wrong, missing, added or
 * swapped. The typo may fall anywhere, also on a digit or a space.
 */
export function oneTypoQueries(places, count) {
  const query = fc
    .tuple(
      fc.nat(places.length - 1),
      fc.nat(9999),
      fc.constantFrom(...EDITS),
      fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
    )
    .map(([index, position, edit, letter]) => {
      const letters = [...places[index].label];
      const at = position % letters.length;
      const text = edit(letters.slice(0, at), letters.slice(at), letter).flat().join('');
      return { place: places[index], text };
    })
    .filter(({ place, text }) => text !== place.label);
  return fc.sample(query, { seed: 7, numRuns: count, unbiased: true });
}
