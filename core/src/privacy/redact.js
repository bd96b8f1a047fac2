const MAX_LENGTH = 4000;

const PRIVATE_PARTS = [
  [/\/\/[^\s/@]+@/g, '//[credentials]@'],
  [/[^\s@<>()",;:\\]{1,64}@(?:[^\s@<>()"',;:/\\.]+\.)+[a-z]{2,}(?![\w/]|:\d)/gi, '[e-mail]'],
  [/Bearer \S+|\bcvy_[\w-]+/g, '[token]'],
  [/\/join\/[^\s/?"']+/g, '/join/[code]'],
  [/\/tiles\/\d+\/\d+\/\d+/g, '/tiles/[tile]'],
  [/\b\d{1,3}(?:\.\d{1,3}){3}\b|(?:\b[\da-f]{1,4}::?){3,7}[\da-f]{1,4}\b/gi, '[address]'],
  [/-?\b\d{1,3}\.\d{3,}/g, '[number]'],
];

/** An error's text without anything that could name a person, a place or a secret. */
export const redact = (text) =>
  PRIVATE_PARTS.reduce(
    (rest, [pattern, label]) => rest.replace(pattern, label),
    String(text).slice(0, MAX_LENGTH),
  );
