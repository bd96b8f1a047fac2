import { getPosition } from 'suncalc';

// About when headlights go on.
const DUSK_ALTITUDE_DEG = -3;

export const isDarkOutside = ({ ts, lat, lon }) =>
  getPosition(new Date(ts), lat, lon).altitude < DUSK_ALTITUDE_DEG;
