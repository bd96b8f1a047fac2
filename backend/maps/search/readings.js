import { spellingsOf } from './words.js';

const MIN_LONE_TYPO_LETTERS = 4;
const MIN_PREFIX_TYPO_LETTERS = 5;
const COST = { spelling: 0.05, typo: 1, numberTypo: 1.05, spaceTypo: 1, noNumber: 1.2, droppedWord: 2 };

const isHouseNumber = (word) => /^\d+\p{L}?$/u.test(word);

/** What one typed word may stand for: `{text, isPrefix, cost}`. The last word may be unfinished. */
function optionsFor(word, known, { isLast, allowsTypo }) {
  const options = [
    { text: word, isPrefix: isLast, cost: 0 },
    ...spellingsOf(word).map((text) => ({ text, isPrefix: false, cost: COST.spelling })),
  ];
  if (!allowsTypo) return options;
  const isPrefix = isLast && word.length >= MIN_PREFIX_TYPO_LETTERS;
  const cost = isHouseNumber(word) ? COST.numberTypo : COST.typo;
  return [...options, ...known.oneTypoFrom(word, { isPrefix }).map((text) => ({ text, isPrefix, cost }))];
}

function reading(words, known, { cost = 0, typos = false, endsOpen = true, skipsHouses = false }) {
  const terms = words.map((word, index) =>
    optionsFor(word, known, {
      isLast: endsOpen && index === words.length - 1,
      allowsTypo: typos && (words.length > 1 || word.length >= MIN_LONE_TYPO_LETTERS),
    }),
  );
  return { terms, cost, skipsHouses };
}

/** The word lists that a missing, extra, misplaced or mistyped space could have come from. */
function* respaced(words, known) {
  const exists = (word, index) => (index === words.length - 1 ? known.begins(word) : known.has(word));
  for (const [index, word] of words.entries()) {
    if (index > 0) {
      const joined = words[index - 1] + word;
      const isPrefix = index === words.length - 1;
      const longer = known.oneTypoFrom(joined, { isPrefix }).filter(({ length }) => length > joined.length);
      for (const whole of exists(joined, index) ? [joined] : longer.slice(0, 3)) {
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

function without(words, index, known, cost) {
  const endsOpen = index !== words.length - 1;
  return reading(words.toSpliced(index, 1), known, {
    cost,
    typos: true,
    endsOpen,
    skipsHouses: isHouseNumber(words[index]),
  });
}

/** The ways to understand typed words. A place fits a reading when it has one option of each of its terms. */
export function likelyReadings(words, known) {
  const numberAt = words.length > 1 ? words.findIndex(isHouseNumber) : -1;
  return [
    reading(words, known, {}),
    reading(words, known, { typos: true }),
    ...[...respaced(words, known)]
      .slice(0, 12)
      .map((other) => reading(other, known, { cost: COST.spaceTypo })),
    // A house that the map lacks still finds its street.
    ...(numberAt >= 0 ? [without(words, numberAt, known, COST.noNumber)] : []),
  ];
}

/** For when nothing fits well: one of the words, such as a country's name, is not in the map. */
export const looseReadings = (words, known) =>
  words.length > 1 ? words.map((_, index) => without(words, index, known, COST.droppedWord)) : [];
