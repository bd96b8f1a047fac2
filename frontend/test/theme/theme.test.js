import { isDarkOutside } from '../../src/theme/daylight';
import { day, night } from '../../src/theme/palettes';

const TEXT_ON_GROUND = [
  ...['ink', 'inkSoft', 'action', 'success', 'danger'].flatMap((text) =>
    ['page', 'card', 'well', 'highlight'].map((ground) => [text, ground]),
  ),
  ['onAction', 'action'],
  ['onAccent', 'accent'],
  ['onHeader', 'headerControl'],
  ['onHeaderSoft', 'header'],
  ...['successSolid', 'dangerSolid', 'mutedSolid'].map((ground) => ['onSolid', ground]),
  ['onSuccessTint', 'successTint'],
  ['onWarningTint', 'warningTint'],
  ['onDangerTint', 'dangerTint'],
];

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['day', day],
  ['night', night],
])('all text has a contrast of 4.5 by %s', (_, palette) => {
  expect(TEXT_ON_GROUND.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5)).toEqual(
    [],
  );
});

test.each([
  ['a January evening in Andorra', '2027-01-06T18:00Z', 42.5, 1.5, true],
  ['the same hour in June', '2027-06-21T18:00Z', 42.5, 1.5, false],
  ['midnight in the Arctic summer', '2027-06-21T23:00Z', 69.6, 19, false],
  ['noon in New Zealand', '2027-01-06T00:00Z', -41.3, 174.8, false],
])('darkness outside: %s', (_, time, lat, lon, dark) => {
  expect(isDarkOutside({ ts: Date.parse(time), lat, lon })).toBe(dark);
});
