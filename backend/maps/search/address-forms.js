// People paste whole postal addresses and type requests as sentences. The map knows a place by its name, street
// and town only, so the rest is set aside here.
import { featuresContaining } from '@rapideditor/country-coder';
import { wordsOf } from './words.js';

const wholeWords = (patterns, flags = 'giu') =>
  new RegExp(`(?<![\\p{L}\\p{N}])(?:${patterns.join('|')})(?![\\p{L}\\p{N}])`, flags);

const NEAR_ME = wholeWords([
  '(near|around|close to|next to) (me|us|here)',
  '(the )?(nearest|closest)',
  'near ?by|close by|in der nähe|cerca de m[ií]|près de moi',
]);
const LETTERED_POSTCODE = wholeWords([
  '[a-z]\\d[a-z] ?\\d[a-z]\\d',
  '[a-z]{1,2}\\d[a-z\\d]? ?\\d[a-z]{2}',
  'AD ?\\d00|[a-z]{1,2}-\\d{4,5}',
]);
// A number of this shape is a house's, unless a comma or another number comes before it.
const NUMERIC_POSTCODE =
  /(?<=(?:,|\d\p{L}?\s)[^\d]*)\b(?:\d{4} ?[A-Z]{2}|\d{2,5}-\d{3,4}|\d{3} \d\d|\d{4,6})\b/gu;
const FLAT = wholeWords([
  '(apt|apartment|unit|suite|ste|flat|floor|top|piso|кв)\\.? ?#? ?\\d+[a-z]?',
  '\\d+(st|nd|rd|th) floor',
  '\\d+ ?[ºª]',
  '(no|nr|n[º°]|num|núm|д|дом)\\.?(?= ?\\d)',
]);
const FLAT_BY_SIGN = /(?<=\d.*)#\s?\w+|^\s*#?\d+\s?[-/]\s?(?=\d+\s+\p{L})/gu;
const STATE_CODE = /(?<=\p{Ll}[.,\s]+)(?:[A-Z]{2,3}|\([A-Z]{2}\))[.,\s]*$/u;
const PART_BREAK = /[,;，、(]|\s(?:in|near|around|close to)\s/iu;

/** The names and codes of the countries in `bounds`, in every language that Node knows, as joined words. */
export function countryNamesIn({ south, west, north, east }) {
  const countries = featuresContaining([west, south, east, north]).filter(
    ({ properties }) => properties.iso1A2,
  );
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const languages = Intl.DisplayNames.supportedLocalesOf(letters.flatMap((a) => letters.map((b) => a + b)));
  const namers = languages.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  const names = countries.flatMap(({ properties: { iso1A2, iso1A3 = '', nameEn, aliases = [] } }) => [
    ...[iso1A3, nameEn, ...aliases],
    ...namers.map((namer) => namer.of(iso1A2)),
  ]);
  return new Set(names.map((name) => wordsOf(name).join(' ')));
}

function withoutCountry(text, countryNames) {
  for (const { index } of text.matchAll(/(?<=[\p{L}\p{N}][.,\s]+)\p{L}/gu)) {
    if (countryNames.has(wordsOf(text.slice(index)).join(' '))) return text.slice(0, index);
  }
  return text;
}

/**
 * The words of each comma-separated part of a text, the place first, without "near me", a flat's number, postcode,
 * state code and country. "in" and "near" count as commas, and a house number joins its street's part.
 */
export function addressParts(text, countryNames) {
  const bare = [NEAR_ME, FLAT, FLAT_BY_SIGN, LETTERED_POSTCODE].reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    text.replace(/\s+/g, ' '),
  );
  const local = withoutCountry(bare.replace(/^[\s,]+/, '').replace(NUMERIC_POSTCODE, ' '), countryNames);
  const [first = [], second = [], ...rest] = local
    .replace(STATE_CODE, '')
    .split(PART_BREAK)
    .map(wordsOf)
    .filter(({ length }) => length > 0);
  const isOnePart = [first, second].some((words) => words.length === 1 && isHouseNumber(words[0]));
  return (isOnePart ? [[...first, ...second], ...rest] : [first, second, ...rest]).filter(
    ({ length }) => length > 0,
  );
}

export const isHouseNumber = (word) => /^\d+\p{L}?$/u.test(word);

/** The words that a full stop or stroke marks as cut short, as in "Prof. Müller Allee". */
export const shortenedWordsOf = (text) =>
  new Set(wordsOf(text.match(/[\p{L}\p{M}]+(?=[./])/gu)?.join(' ') ?? ''));
