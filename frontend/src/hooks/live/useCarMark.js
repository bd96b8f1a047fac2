import { SIGNAL_MARKS, troubleMark } from '../../components/live/car-marks';
import { convoy } from '../../services/convoy';
import useShown from './useShown';

/** The mark that matters most about a car, or undefined. What its driver says goes before what has been seen. */
export default function useCarMark(userId) {
  const signal = useShown(convoy.live.store, ({ signals }) => SIGNAL_MARKS[signals[userId]]);
  const trouble = useShown(convoy.live.cars, ({ rows }) => rows[userId] && troubleMark(rows[userId]));
  return signal ?? trouble;
}
