import { readFuelLog } from '@convoy/core/fuel/log';
import { toEntry } from '../models/fuel-entries.js';
import { presentEntry, refuelAnswer } from '../schemas/vehicles.js';

function readPages({ vehicle, pages }) {
  const rows = pages.flatMap((page) => JSON.parse(page)).filter(({ details }) => details !== null);
  return readFuelLog(
    vehicle,
    rows.map((row) => toEntry({ ...row, vehicleId: vehicle.id })),
  );
}

/** What can be asked of a log. Each takes `{vehicle, pages}`, where a page is some of its rows as JSON. */
export const fuelAnswers = {
  figures(log) {
    const { refuels, ...figures } = readPages(log);
    return figures;
  },

  refuel(log) {
    const refuel = readPages(log).refuels.find(({ id }) => id === log.refuelId);
    return refuel && presentEntry(refuel);
  },

  refuelsAsJson(log) {
    const refuels = readPages(log).refuels.reverse();
    return JSON.stringify({ refuels: refuels.map((refuel) => refuelAnswer.parse(presentEntry(refuel))) });
  },
};
