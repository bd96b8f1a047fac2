// The one way out of a trip. End, Leave, Pause, removal, the automatic ends and account deletion run both
// halves; a refused token runs the first. Every step is safe to run twice.

const stopSharing = ({ talk, ride, cache, keepsOwnPlace }) => ({
  voice: () => talk.close(),
  room: () => ride?.leaveRoom(),
  othersOnDisk: () => cache.cars.erase(),
  others() {
    ride?.cars.forgetOthers();
    // My own progress tells a resumed drive which pass of a road driven twice it is on.
    return keepsOwnPlace && ride?.cars.save();
  },
});

const finishDrive = ({ ride, guide, recorder, tripId }) => ({
  ride: () => ride?.halt(),
  guidance: () => ride && guide.stop(),
  // During a pause the recorder may be busy with a solo drive.
  drive: () => (recorder.store.getState().drive?.tripId === tripId ? recorder.finish({ save: true }) : null),
});

/**
 * Starts every step at once and in order, so that one that fails or hangs holds up no other.
 * Resolves with each step's result by name. A failed step's result is `{failure}`.
 */
async function runAll(steps, onError) {
  const results = Object.entries(steps).map(async ([name, step]) => {
    try {
      return [name, await step()];
    } catch (failure) {
      onError(failure);
      return [name, { failure }];
    }
  });
  return Object.fromEntries(await Promise.all(results));
}

export const tearDownSharing = (parts) => runAll(stopSharing(parts), parts.onError);

/** `first` holds the caller's own steps. Resolves with the recorder's answer or `{failure}`, if a drive was open. */
export async function tearDown(parts, first = {}) {
  const { drive } = await runAll({ ...first, ...stopSharing(parts), ...finishDrive(parts) }, parts.onError);
  return drive;
}
