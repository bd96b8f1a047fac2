/** Gives a function that runs async steps one after another, whether or not the earlier ones failed. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (step) => {
    const result = last.then(step);
    last = result.catch(() => {});
    return result;
  };
}
