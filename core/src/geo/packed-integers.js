// The integer packing of the encoded polyline format: the sign in the lowest bit, then five bits to a
// character, lowest first. It uses arithmetic, since bit operators would cut off an epoch time.
const FIRST_CHARACTER = 63;
const MORE = 32;

export function packInteger(integer) {
  let rest = integer < 0 ? -2 * integer - 1 : 2 * integer;
  let text = '';
  for (; rest >= MORE; rest = Math.floor(rest / MORE)) {
    text += String.fromCharCode(FIRST_CHARACTER + MORE + (rest % MORE));
  }
  return text + String.fromCharCode(FIRST_CHARACTER + rest);
}

export function unpackIntegers(text) {
  const integers = [];
  let value = 0;
  let weight = 1;
  for (let i = 0, { length } = text, count = 0; i < length; i++) {
    const digit = text.charCodeAt(i) - FIRST_CHARACTER;
    if (digit < 0 || digit >= 2 * MORE)
      throw new RangeError(`Character ${i} is not part of a packed number.`);
    if (digit >= MORE) {
      value += (digit - MORE) * weight;
      weight *= MORE;
      continue;
    }
    value += digit * weight;
    integers[count++] = value & 1 ? -(value + 1) / 2 : value / 2;
    value = 0;
    weight = 1;
  }
  if (weight > 1) throw new RangeError('The last packed number is cut short.');
  return integers;
}
