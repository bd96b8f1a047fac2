import { ApiError } from '../../errors.js';

// "Latitude" and "longitude" name an axis as N and E do, and leave the sign to the number.
const SPELLINGS = [
  [/[º˚]/g, '°'],
  [/[′″’‘”“´`]/g, "'"],
  [/[−–]/g, '-'],
  [/\b(lat(itude)?|north)(?![a-z])/gi, 'N'],
  [/\b(lon(g|gitude)?|lng|east)(?![a-z])/gi, 'E'],
  [/\bsouth\b/gi, 'S'],
  [/\bwest\b/gi, 'W'],
  [/^(gps|coordinates)\b/i, ''],
];
const ONLY_COORDINATES = /^[\dNSEWO\s.,;:=/|°'"()[\]{}+-]+$/;

const refusal = (message) => new ApiError(422, 'bad_coordinates', message);
const isLetter = (token) => /[A-Z]/.test(token);

/** Splits tokens into the two angles: at their compass letters, which come before or after, or else in halves. */
function splitAngles(tokens) {
  const letters = tokens.flatMap((token, index) => (isLetter(token) ? index : []));
  if (letters.length === 0) return tokens.length % 2 === 0 ? tokens.length / 2 : 0;
  if (letters.length !== 2) return 0;
  if (letters[0] === 0) return letters[1];
  return letters[1] === tokens.length - 1 ? letters[0] + 1 : 0;
}

/** `{degrees, letter}` from degrees, minutes and seconds, of which only the last may have a fraction. */
function readAngle(tokens) {
  const letter = tokens.find(isLetter);
  const numbers = tokens.filter((token) => !isLetter(token));
  const [whole, minutes = 0, seconds = 0] = numbers.map((token) => Math.abs(token.replace(',', '.')));
  const hasEarlyFraction = numbers.slice(0, -1).some((token) => /[.,]/.test(token));
  if (numbers.length === 0 || numbers.length > 3 || hasEarlyFraction) return null;
  const sign = numbers[0].startsWith('-') || letter === 'S' || letter === 'W' ? -1 : 1;
  const isSexagesimal = minutes < 60 && seconds <= 60;
  return { letter, degrees: isSexagesimal ? sign * (whole + minutes / 60 + seconds / 3600) : NaN };
}

/** The point, or a refusal if there is no such point on Earth. */
export function checkedPoint(lat, lon) {
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw refusal(
    'Give the latitude first, up to 90°, then the longitude, up to 180°. Minutes and seconds go up to 59.',
  );
}

/** The point that a text spells out in degrees, minutes or seconds, or null if the text is something else. */
export function readCoordinates(typed) {
  const text = SPELLINGS.reduce((rest, [from, to]) => rest.replace(from, to), typed.trim())
    .normalize('NFKC')
    .toUpperCase();
  if (!ONLY_COORDINATES.test(text)) return null;
  // Where no number has a decimal point, a comma between digits is one.
  const tokens = text.match(/\d\.\d/.test(text) ? /-?\d+(\.\d+)?|[A-Z]/g : /-?\d+(,\d+)?|[A-Z]/g) ?? [];
  // "19 9494" and "100 N 200 E" are addresses.
  if (!/°|\d[.,]\d/.test(text) && !(tokens.length >= 6 && tokens.some(isLetter))) return null;

  const cut = splitAngles(tokens);
  const angles = [tokens.slice(0, cut), tokens.slice(cut)].map(readAngle);
  if (angles.includes(null)) return null;
  if (angles.some(({ letter }) => letter === 'O'))
    throw refusal('O means east in some languages and west in others. Write E or W.');
  const [first, second] = angles.map(({ letter }) => letter && 'NS'.includes(letter));
  if (first !== undefined && first === second) throw refusal('Give one of N and S, and one of E and W.');
  const [lat, lon] = (second ? angles.toReversed() : angles).map(({ degrees }) => degrees);
  return checkedPoint(lat, lon);
}
