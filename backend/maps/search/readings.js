// A reading is one way to understand a query: `{terms, cost, houses, near?}`. A place fits when it has one option,
// `{text, isPrefix, cost}`, of each term. `houses` is "any", "none", or "whole" for only those typed in full.
import { addressParts, isHouseNumber, shortenedWordsOf } from './address-forms.js';
import { kindWordFor, spellingsOf } from './spellings.js';
import { wordsOf } from './words.js';

const MAX_WORDS = 10;
const MAX_KEPT_PARTS = 3;
const MAX_RESPACINGS = 12;
const MAX_CONTAINING_WORDS = 200;
const MIN_LONE_TYPO_LETTERS = 4;
const MIN_PREFIX_TYPO_LETTERS = 5;
const COST = {
  spelling: 0.05,
  kindWord: 0.1,
  partOfWord: 0.2,
  postalDetail: 0.3,
  kindInTown: 0.3,
  typo: 1,
  numberTypo: 1.05,
  spaceTypo: 1,
  droppedRegion: 1.1,
  noNumber: 1.2,
  droppedPart: 1.9,
  droppedEnd: 1.9,
  eachDroppedWord: 0.15,
  droppedWord: 2.3,
};

/** No loose reading costs less, so a better match than this makes them needless. */
export const LEAST_LOOSE_COST = COST.droppedEnd;

/** What one typed word may stand for. */
function optionsFor(word, known, { isOpen, allowsTypo }) {
  const whole = (cost) => (text) => ({ text, isPrefix: false, cost });
  const spellings = spellingsOf(word);
  const options = [
    { text: word, isPrefix: isOpen, cost: 0 },
    ...spellings.filter(known.has).map(whole(COST.spelling)),
    ...[word, ...spellings]
      .flatMap(known.containing)
      .slice(0, MAX_CONTAINING_WORDS)
      .map(whole(COST.partOfWord)),
  ];
  if (!allowsTypo) return options;
  const isPrefix = isOpen && word.length >= MIN_PREFIX_TYPO_LETTERS;
  const cost = isHouseNumber(word) ? COST.numberTypo : COST.typo;
  return [...options, ...known.oneTypoFrom(word, { isPrefix }).map((text) => ({ text, isPrefix, cost }))];
}

/** The word lists that a missing, extra, misplaced or mistyped space could have come from. */
function* respaced(words, known) {
  const exists = (word, index) =>
    (index === words.length - 1 ? known.begins(word) : known.has(word)) || known.containing(word).length > 0;
  for (const [index, word] of words.entries()) {
    if (index > 0) {
      const joined = words[index - 1] + word;
      const isPrefix = index === words.length - 1;
      const longer = known.oneTypoFrom(joined, { isPrefix }).filter(({ length }) => length > joined.length);
      const wholes = [joined, ...spellingsOf(joined)].filter((whole) => exists(whole, index));
      for (const whole of wholes.length > 0 ? wholes.slice(0, 1) : longer.slice(0, 3)) {
        yield words.toSpliced(index - 1, 2, whole);
      }
      for (const cut of [words[index - 1].length - 1, words[index - 1].length + 1]) {
        const [first, second] = [joined.slice(0, cut), joined.slice(cut)];
        if (second && known.has(first) && exists(second, index))
          yield words.toSpliced(index - 1, 2, first, second);
      }
    }
    if (known.has(word)) continue;
    for (let cut = 1; cut < word.length; cut++) {
      if (!known.has(word.slice(0, cut))) continue;
      for (const rest of [word.slice(cut), word.slice(cut + 1)]) {
        if (rest && exists(rest, index)) yield words.toSpliced(index, 1, word.slice(0, cut), rest);
      }
    }
  }
}

/**
 * The readings of a text: the `likely` ones, and `loose()` for when none of those fits well. `known` is the map's
 * vocabulary, and `townNamed(words)` gives the settlement of that name, if there is one.
 */
export function readingsOf(text, { known, countryNames, townNamed }) {
  const typed = wordsOf(text);
  const shortened = shortenedWordsOf(text);
  const parts = addressParts(text, countryNames);
  const plain = parts.flat().slice(0, MAX_WORDS);
  const plainCost = plain.join() === typed.slice(0, MAX_WORDS).join() ? 0 : COST.postalDetail;
  const isFinished = (word) => word !== typed.at(-1) && typed.includes(word);
  const terms = new Map();

  function reading(words, { cost = 0, typos = false, houses = 'any', near }) {
    const termFor = (word, index) => {
      const isBeingTyped = index === words.length - 1 && !isFinished(word) && houses !== 'whole';
      const isOpen = isBeingTyped || shortened.has(word);
      const allowsTypo = typos && (words.length > 1 || word.length >= MIN_LONE_TYPO_LETTERS);
      const key = [word, isOpen, allowsTypo].join();
      if (!terms.has(key)) terms.set(key, optionsFor(word, known, { isOpen, allowsTypo }));
      return terms.get(key);
    };
    return { terms: words.map(termFor), cost, houses, near };
  }

  function withoutNumber(words, cost, near) {
    const at = words.length > 1 ? words.findIndex(isHouseNumber) : -1;
    if (at < 0) return [];
    return [
      reading(words.toSpliced(at, 1), { cost: cost + COST.noNumber, typos: true, houses: 'none', near }),
    ];
  }

  function withSlips(words, cost, near) {
    const kindWords = words.map((word) => kindWordFor(word) ?? word);
    return [
      reading(words, { cost, near }),
      reading(words, { cost, typos: true, near }),
      ...(kindWords.join() === words.join()
        ? []
        : [reading(kindWords, { cost: cost + COST.kindWord, near })]),
      ...[...respaced(words, known)]
        .slice(0, MAX_RESPACINGS)
        .map((other) => reading(other, { cost: cost + COST.spaceTypo, near })),
      // A house that the map lacks still finds its street.
      ...withoutNumber(words, cost, near),
    ];
  }

  /** Later parts name ever wider areas, which the map may not know a place by. A town among them is searched near. */
  function* withoutLastParts() {
    let near;
    for (let count = Math.min(parts.length - 1, MAX_KEPT_PARTS); count > 0; count--) {
      const words = parts.slice(0, count).flat().slice(0, MAX_WORDS);
      near = townNamed(parts[count]) ?? near;
      const isRegion = townNamed(parts[count - 1]) && !parts[count].some(isHouseNumber);
      yield* withSlips(words, isRegion ? COST.droppedRegion : COST.droppedPart, near);
    }
  }

  /** "Hotels in Soldeu" asks for those nearest the town, after any that is called so. */
  function kindInTown() {
    const kindWords = plain.map(kindWordFor).filter(Boolean);
    const near = kindWords.length > 0 && townNamed(plain.filter((word) => !kindWordFor(word)));
    if (!near) return [];
    const byName = parts.length === 1 ? [reading(plain, { cost: plainCost + COST.kindWord, near })] : [];
    return [...byName, reading(kindWords, { cost: COST.kindInTown, near })];
  }

  /** Some words are not in the map. What is left must not pass for another street's house of that number. */
  function* loose() {
    const guess = (words, cost) =>
      reading(words, { cost, typos: true, houses: words.some(isHouseNumber) ? 'whole' : 'any' });
    for (let count = plain.length - 1; count > 0; count--) {
      const cost = COST.droppedEnd + (plain.length - count - 1) * COST.eachDroppedWord;
      if (plain.slice(0, count).join('').length >= MIN_LONE_TYPO_LETTERS)
        yield guess(plain.slice(0, count), cost);
    }
    for (let index = 0; index < plain.length - 1; index++) {
      const words = plain.toSpliced(index, 1);
      yield guess(words, COST.droppedWord);
      yield* withoutNumber(words, COST.droppedWord);
    }
  }

  const likely = [
    ...(typed.length > 0 ? withSlips(typed.slice(0, MAX_WORDS), 0) : []),
    ...(plainCost > 0 && plain.length > 0 ? withSlips(plain, plainCost) : []),
    ...withoutLastParts(),
    ...kindInTown(),
  ];
  return { likely, loose };
}
