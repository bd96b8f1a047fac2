import { distanceM } from '@convoy/core/geo/distance';
import { KINDS } from './kinds.js';
import { KIND_WORDS } from './spellings.js';
import { wordsOf } from './words.js';

// Costs are in typos: a place that costs 1 more is as unlikely as one more mistyped letter.
const UNFINISHED_WORD = 0.15;
const OUTSIDE_NAME = 0.35;
const UNTYPED_WORD = 0.15;
const MAX_UNTYPED = 0.6;
const UNTYPED_HOUSE_NUMBER = 0.7;
const ALIAS = 0.1;
const BY_KIND = 0.05;
const OTHER_KIND = 0.7;
const PER_DOUBLED_KM = 0.08;

function bestMatch(options, words, used) {
  let best = { cost: Infinity, index: -1 };
  words.forEach((word, index) => {
    for (const { text, isPrefix, cost } of options) {
      if (isPrefix ? !word.startsWith(text) : word !== text) continue;
      const total = cost + (word === text ? 0 : UNFINISHED_WORD) + (used?.has(index) ? OUTSIDE_NAME : 0);
      if (total < best.cost) best = { cost: total, index };
    }
  });
  return best;
}

function nameCost(terms, nameWords, { otherWords, isAddress, mustBeWhole }) {
  const used = new Set();
  let total = 0;
  for (const options of terms) {
    const inName = bestMatch(options, nameWords, used);
    const outsideCost = bestMatch(options, otherWords).cost + OUTSIDE_NAME;
    if (inName.index >= 0 && inName.cost <= outsideCost) used.add(inName.index);
    total += Math.min(inName.cost, outsideCost);
  }
  if (mustBeWhole && used.size < nameWords.length) return Infinity;
  const lacksNumber = isAddress && !used.has(0);
  return (
    total +
    (lacksNumber ? UNTYPED_HOUSE_NUMBER : 0) +
    Math.min((nameWords.length - used.size) * UNTYPED_WORD, MAX_UNTYPED)
  );
}

const kindCost = (terms, kind) =>
  terms.reduce((total, options) => total + bestMatch(options, KIND_WORDS.get(kind)).cost, 0);

/** The kinds of place that a reading asks for by their words alone, as "petrol station" does. */
export const kindsAskedBy = ({ terms }) => Object.keys(KINDS).filter((kind) => kindCost(terms, kind) === 0);

/** Gives the cost of a place under one reading of the query. Lower is better, and Infinity is no match. */
export function placeCoster({ terms, cost, houses }, near) {
  const kindCosts = new Map(Object.keys(KINDS).map((kind) => [kind, kindCost(terms, kind)]));
  const asksForKind = [...kindCosts.values()].includes(0);

  function textCost({ label, detail, aliases, kind }) {
    const isAddress = kind === 'address';
    if (isAddress && houses === 'none') return Infinity;
    // Every fuel station answers "fuel" equally well, whatever its name, so the nearest comes first.
    if (kindCosts.get(kind) === 0) return BY_KIND;
    const names = [label, ...aliases.split(';')].map(wordsOf).filter(({ length }) => length > 0);
    const otherWords = [...wordsOf(detail ?? ''), ...KIND_WORDS.get(kind), ...names.flat()];
    const costs = names.map(
      (name, index) =>
        nameCost(terms, name, { otherWords, isAddress, mustBeWhole: houses === 'whole' }) +
        (index > 0 ? ALIAS : 0),
    );
    const byKind = kindCosts.get(kind) + OUTSIDE_NAME;
    return Math.min(byKind, ...costs) + (asksForKind && !KINDS[kind].reachM ? OTHER_KIND : 0);
  }

  return (place) => {
    const { rank, reachM } = KINDS[place.kind];
    // People drive to far towns more often than to far cafés.
    const distanceCost = near ? Math.log2(1 + distanceM(near, place) / 1000) * PER_DOUBLED_KM : 0;
    return cost + textCost(place) + rank + distanceCost * (reachM ? 0.5 : 1);
  };
}
