import { savedValue } from '../storage/saved-value.js';

/** The open account's trip on disk. The cars are kept apart, since they change often and the route is large. */
export function createTripDisk(device) {
  const valuesOf = (owner) => ({
    trip: savedValue(device.prefs, `trip.${owner.key}`),
    cars: savedValue(device.prefs, `trip-cars.${owner.key}`),
  });
  const erase = ({ trip, cars }) => Promise.all([trip.erase(), cars.erase()]);
  let opened = null;

  return {
    open: (owner) => void (opened = valuesOf(owner)),
    readTrip: () => opened.trip.read(),
    writeTrip: (saved) => opened.trip.write(saved),
    readCars: () => opened.cars.read(),
    writeCars: (saved) => opened.cars.write(saved),
    eraseCars: () => opened.cars.erase(),
    erase: () => erase(opened),
    eraseFor: (owner) => erase(valuesOf(owner)),
  };
}
