/** The last index below `count` whose value is at most `target`, or 0. `valueAt` must not decrease. */
export function lastAtOrBelow(count, valueAt, target) {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (valueAt(middle) <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** The upper of the middle two, for an even count. Undefined for no values. */
export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
