import { nearestOnLine, prepareLine } from '../route/line.js';

const CLOSE_ENOUGH_M = 30;

/** The stretch between two points of a path, with the point that lies furthest from a straight line across it. */
function stretchOf(path, from, to) {
  const chord = prepareLine([path[from], path[to]]);
  const stretch = { from, to, furthest: from, offM: 0 };
  for (let index = from + 1; index < to; index++) {
    const { offM } = nearestOnLine(chord, path[index]);
    if (offM > stretch.offM) Object.assign(stretch, { furthest: index, offM });
  }
  return stretch;
}

/** At most `maxPoints` of a path, chosen to keep its shape, and `errorM`, how far the path strays from them. */
export function outlineOf(path, maxPoints) {
  const stretches = [stretchOf(path, 0, path.length - 1)];
  for (;;) {
    const worst = stretches.reduce((most, stretch) => (stretch.offM > most.offM ? stretch : most));
    if (worst.offM <= CLOSE_ENOUGH_M || stretches.length + 1 >= maxPoints) {
      return { points: [path[0], ...stretches.map(({ to }) => path[to])], errorM: worst.offM };
    }
    const halves = [stretchOf(path, worst.from, worst.furthest), stretchOf(path, worst.furthest, worst.to)];
    stretches.splice(stretches.indexOf(worst), 1, ...halves);
  }
}
