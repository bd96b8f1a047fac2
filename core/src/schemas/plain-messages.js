const KINDS = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  tuple: 'a list',
  object: 'an object with named fields',
};
const COUNTED = { string: 'characters', array: 'items' };

function outOfRange(origin, words, limit) {
  const counted = COUNTED[origin];
  return counted ? `Use ${words} ${limit} ${counted}.` : `Use a number that is ${words} ${limit}.`;
}

const MESSAGES = {
  invalid_type: ({ input, expected }) =>
    input == null ? 'Fill this in.' : `This has to be ${KINDS[expected] ?? 'something else'}.`,
  too_big: ({ origin, maximum, inclusive }) =>
    outOfRange(origin, inclusive === false ? 'below' : 'at most', maximum),
  too_small: ({ origin, minimum, inclusive }) =>
    outOfRange(origin, inclusive === false ? 'above' : 'at least', minimum),
  invalid_value: ({ values }) => `Choose one of: ${values.join(', ')}.`,
  unrecognized_keys: () => 'Leave out the fields that are not known here.',
};

/** Words for a zod issue whose rule has no message of its own, in place of the library's. */
export const plainMessage = (issue) => MESSAGES[issue.code]?.(issue) ?? 'This is not in the expected form.';
