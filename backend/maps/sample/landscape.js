import { between, curve, outline, shifted } from './sketch.js';

// prettier-ignore
const WOODS = [
  [-1900, 2300, 1300, 900], [3000, 3300, 1000, 1300], [300, 5300, 1700, 900], [-2300, 5600, 800, 1300],
  [3100, 6700, 1300, 900], [2300, 10500, 1100, 700], [7600, 4600, 1100, 1800], [8300, 10300, 900, 1200],
  [-4600, -500, 1500, 700], [3900, -1000, 1200, 500], [-1500, -3900, 2200, 700], [5400, -4200, 1800, 800],
];
// prettier-ignore
const MEADOWS = [
  [1400, 8300, 2300, 1100], [4600, 12300, 1900, 800], [500, 2000, 900, 700], [4900, 1900, 800, 600],
  [-5600, -4000, 1200, 600], [8300, -900, 1100, 700],
];
// prettier-ignore
const CRAGS = [[-1100, 8700, 900, 600], [4700, 8000, 1000, 700], [5700, 6100, 700, 600]];

// prettier-ignore
const RIVER = [
  [-300, 7400], [-900, 6100], [-700, 4700], [-100, 3700], [250, 2500], [-350, 1500], [-1150, 800], [-1250, -200],
  [-900, -1100], [-1500, -1800], [-2300, -2900], [-3600, -3400], [-4300, -4800],
];

function meandering(knots, swingM) {
  return knots.flatMap((knot, index) => {
    if (index === 0) return [knot];
    return [shifted(between(knots[index - 1], knot, 0.5), swingM * Math.sin(index * 2.4), 0), knot];
  });
}

export function drawLandscape(map) {
  const areas = (list, tags) =>
    list.forEach(([x, y, width, height]) => map.way(outline([x, y], width, height), tags));
  areas(MEADOWS, { landuse: 'meadow' });
  areas(WOODS, { natural: 'wood' });
  areas(CRAGS, { natural: 'bare_rock' });
  map.way(curve(meandering(RIVER, 170)), { waterway: 'river', name: 'River Alder' });
  map.way(outline([5500, 12150], 850, 330, { roughness: 0.1 }), { natural: 'water', name: 'Highmere Lake' });
  map.way(outline([-300, 7520], 210, 130, { roughness: 0.1 }), { natural: 'water', name: 'Raven Tarn' });
  map.way(outline([-760, 560], 170, 120, { roughness: 0.06 }), { leisure: 'park', name: 'Riverside Park' });
  map.point([4700, 8000], { natural: 'peak', name: 'Grey Crag' });
}
