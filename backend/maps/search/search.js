import { distanceM } from '@convoy/core/geo/distance';
import { MAX_PLACES } from '@convoy/core/schemas/places';
import { countryNamesIn } from './address-forms.js';
import { KINDS } from './kinds.js';
import { kindsAskedBy, placeCoster } from './ranking.js';
import { LEAST_LOOSE_COST, readingsOf } from './readings.js';
import { vocabulary } from './vocabulary.js';
import { cellsAround, wordsOf } from './words.js';

const MAX_COMPLETIONS = 20;
const CANDIDATES_PER_AREA = 120;
// Bounds one search, which others wait for. A whole address needs a fifth of this, and ten lone digits ten times it.
const MAX_COMPARISONS = 150_000;
const SAME_PLACE_M = 150;
const REPEATED_STREET_COST = 0.45;

const byCost = (a, b) => a.cost - b.cost;

// Words hold letters and digits only, so quoting them is all that FTS5 needs.
const quoted = (word) => `"${word}"`;
const anyOf = (terms) => `(${[...new Set(terms)].join(' OR ')})`;

/** FTS5 reads every place under a prefix before it answers, but only as many under a whole word as it must. */
function indexTerms({ text, isPrefix }, known) {
  if (!isPrefix) return known.has(text) ? [quoted(text)] : [];
  return known.completions(text, MAX_COMPLETIONS)?.map(quoted) ?? [`${quoted(text)}*`];
}

/** A long road is a place in every town on it, and must not fill the list. */
function withStreetsSpread(entries) {
  const seen = new Set();
  const spread = entries.map(({ place, cost }) => {
    const isRepeat = place.kind === 'street' && seen.has(place.label);
    if (place.kind === 'street') seen.add(place.label);
    return { place, cost: cost + (isRepeat ? REPEATED_STREET_COST : 0) };
  });
  return spread.sort(byCost);
}

function withoutRepeats(places) {
  const kept = [];
  for (const place of places) {
    const repeats = (other) =>
      other.label === place.label && other.kind === place.kind && distanceM(other, place) < SAME_PLACE_M;
    if (!kept.some(repeats) && kept.push(place) === MAX_PLACES) break;
  }
  return kept;
}

const isNamed = ({ label, aliases }, words) =>
  [label, ...aliases.split(';')].some((name) => wordsOf(name).join() === words.join());

/** Gives a function from `{text, near}` to the best places, best first. */
export function placeSearch(db, { bounds, amenities }) {
  const known = vocabulary(db);
  const countryNames = countryNamesIn(bounds);
  const matching = db.prepare(
    `SELECT * FROM places WHERE id IN
       (SELECT rowid FROM place_words WHERE place_words MATCH ? LIMIT ${CANDIDATES_PER_AREA})`,
  );

  /** The likeliest matches anywhere and, while there are more than that, in ever smaller areas around `near`. */
  function candidates({ terms }, near) {
    const groups = terms.map((options) => options.flatMap((option) => indexTerms(option, known)));
    if (groups.length === 0 || groups.some(({ length }) => length === 0)) return [];
    const query = groups.map(anyOf).join(' AND ');
    const found = matching.all(query);
    let lastCount = found.length;
    for (const cells of near ? cellsAround(near).reverse() : []) {
      if (lastCount < CANDIDATES_PER_AREA) break;
      const nearer = matching.all(`${query} AND ${anyOf(cells.map(quoted))}`);
      found.push(...nearer);
      lastCount = nearer.length;
    }
    return found;
  }

  function townNamed(words, near) {
    const terms = words.map((text) => [{ text, isPrefix: false }]);
    const towns = candidates({ terms }).filter((place) => KINDS[place.kind].reachM && isNamed(place, words));
    return near ? towns.sort((a, b) => distanceM(a, near) - distanceM(b, near))[0] : towns[0];
  }

  /** Every place that fits a reading, as `{place, cost}` under the reading that it fits best. */
  function matches({ likely, loose }, askedNear) {
    const best = new Map();
    let comparisons = 0;

    function weigh(reading) {
      const near = reading.near ?? askedNear;
      const found = comparisons < MAX_COMPARISONS ? candidates(reading, near) : [];
      if (found.length === 0) return;
      comparisons += found.length * reading.terms.flat().length;
      const costOf = placeCoster(reading, near);
      // The index gives a sample of a common kind, which may lack the very nearest.
      const nearest = near ? kindsAskedBy(reading).flatMap((kind) => amenities.nearest(kind, near)) : [];
      for (const place of [...nearest, ...found]) {
        const earlier = best.get(place.id);
        if (earlier?.reading === reading) continue;
        const cost = costOf(place);
        if (cost < (earlier?.cost ?? Infinity)) best.set(place.id, { place, cost, reading });
      }
    }

    likely.toSorted(byCost).forEach(weigh);
    if (![...best.values()].some(({ cost }) => cost < LEAST_LOOSE_COST)) [...loose()].forEach(weigh);
    return [...best.values()].sort(byCost);
  }

  return ({ text, near }) => {
    const readings = readingsOf(text, { known, countryNames, townNamed: (words) => townNamed(words, near) });
    const places = withStreetsSpread(matches(readings, near)).map(({ place }) => place);
    return withoutRepeats(places).map(({ label, detail, kind, lat, lon }) => ({
      label,
      detail,
      kind,
      lat,
      lon,
    }));
  };
}
