import { decodePolyline } from '@convoy/core/geo/polyline';
import { pointAlong, prepareLine } from '@convoy/core/route/line';
import { addCarToTrip } from '@convoy/simulator/car';

/** A fix `atM` along a trip's route. */
export const onRoute = (trip, atM, speedKmh = 0) => ({
  ...pointAlong(prepareLine(decodePolyline(trip.route.line)), atM),
  speedKmh,
});

/** Adds a simulated car to `trip` until test `t` ends. It stands still unless given a `pace`. */
export async function addCar(t, world, trip, options) {
  const car = await addCarToTrip({ serverUrl: world.server.url, code: trip.inviteCode, pace: 0, ...options });
  t.after(() => car.dispose());
  return car;
}

export const showing = (phone, testId, text) => phone.testId(testId).filter({ hasText: text });

export async function chooseInMenu(phone, item) {
  await phone.tap('Trip menu');
  await phone.tap(item);
}

/** Each join has a banner, and they wait their turn. One may also go by itself, so none is waited for. */
export async function dismissBanners(phone) {
  const dismiss = phone.button('Dismiss');
  while ((await dismiss.count()) > 0) await dismiss.evaluateAll(([button]) => button?.click());
}

/** For `beforeOpening`. */
export const withoutWebGl = ({ context }) =>
  context.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
