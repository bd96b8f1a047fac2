const NOT_A_NUMBER = 'Enter a number, such as 35 or 35.5.';
const GROUPED = /^[1-9]\d{0,2}(?:([., '])\d{2,3}(?=\1))?(?:[., ']\d{3})+$/;
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const tidy = (text) =>
  String(text ?? '')
    .normalize('NFKC')
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/\u2212/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

export const isBlank = (text) => tidy(text) === '';

function wholeNumber(digits) {
  if (/^\d+$/.test(digits)) return Number(digits);
  const separators = new Set(digits.replace(/\d/g, ''));
  return separators.size === 1 && GROUPED.test(digits) ? Number(digits.replace(/\D/g, '')) : null;
}

function decimalNumber(digits) {
  const [, whole, mark, fraction] = /^(.*?) ?([.,]) ?(\d*)$/.exec(digits) ?? [];
  if (!mark || whole.includes(mark) || whole + fraction === '') return null;
  const wholePart = whole === '' ? 0 : wholeNumber(whole);
  return wholePart === null ? null : Number(`${wholePart}.${fraction}`);
}

/**
 * Reads a number as people type it, and gives `{value}` or `{error}`.
 *
 * "1,234" reads two ways. `max` rules out the larger reading, `mostlyWhole` picks it, and otherwise the
 * user is asked. `unit` is a pattern for a unit that may be typed beside the number.
 */
export function parseNumber(text, { max = Infinity, mostlyWhole = false, unit } = {}) {
  const typed = tidy(text);
  const bare = unit ? typed.replace(new RegExp(`^(?:${unit}) ?| ?(?:${unit})$`, 'i'), '') : typed;
  const sign = bare.startsWith('-') ? -1 : 1;
  const digits = bare.replace(/^[-+] ?/, '');
  const whole = wholeNumber(digits);
  const decimal = decimalNumber(digits);

  if (whole !== null && decimal !== null && whole <= max && !mostlyWhole) {
    const decimalText = Number.isInteger(decimal) ? decimal : decimal.toFixed(4);
    return { error: `“${typed}” could be ${whole} or ${decimal}. Type ${whole} or ${decimalText}.` };
  }
  const value = mostlyWhole ? (whole ?? decimal) : (decimal ?? whole);
  if (Number.isFinite(value)) return { value: sign * value };
  return {
    error: typed ? `“${typed.slice(0, 20)}” is not a number. Use digits, such as 35.5.` : NOT_A_NUMBER,
  };
}

/** Text for an input that `parseNumber` reads back as the same number. */
export function numberToText(value) {
  if (value == null) return '';
  return /\.\d{3}$/.test(String(value)) ? `${value}0` : String(value);
}
