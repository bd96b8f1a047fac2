// Places in the sample region, which needs no imported map.
import { movePoint } from '@convoy/core/geo/distance';
import { SAMPLE } from '../../backend/maps/sample/region.js';

export const inSample = (eastM, northM) => movePoint(movePoint(SAMPLE.origin, 90, eastM), 0, northM);

export const ALDERFORD = inSample(50, 0);
export const MILLBECK = inSample(1240, 3400);
export const SUMMIT = { label: 'Summit', ...inSample(1500, 8500) };
export const HIGHMERE = { label: 'Highmere', ...inSample(5540, 11200) };
export const EASTWICK = { label: 'Eastwick', ...inSample(9640, -2600) };
