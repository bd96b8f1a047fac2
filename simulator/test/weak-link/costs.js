const STEP_MS = 100;

/** Runs a shaped convoy until `condition` holds. Gives the simulated time, and the bytes over `car`'s link. */
export async function costUntil({ run }, { link }, condition, limitMs = 120_000) {
  const [up, down] = [link.bytesUp, link.bytesDown];
  for (let ms = 0; ms <= limitMs; ms += STEP_MS) {
    if (condition())
      return { ms, bytesDown: link.bytesDown - down, bytes: link.bytesUp - up + link.bytesDown - down };
    await run(STEP_MS);
  }
  throw new Error(`Not within ${limitMs} ms: ${condition}`);
}

/** Takes `car` out of signal and back behind a link of `shape`, until `viewer` has a new position of it. */
export async function reconnect(convoy, { car, viewer, shape }) {
  await car.device.network.setOnline(false);
  await convoy.run(6000);
  car.link.shape(shape);
  await car.device.network.setOnline(true);
  return costUntil(convoy, car, () => viewer.convoy.live.cars.getState().rows[car.userId].ageS < 4);
}
