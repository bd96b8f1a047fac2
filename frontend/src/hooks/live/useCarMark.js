import { troubleMark } from '../../components/live/car-marks';
import { convoy } from '../../services/convoy';
import useShown from './useShown';

/** The mark that matters most about a car, or undefined. */
export default function useCarMark(userId) {
  return useShown(convoy.live.cars, ({ rows }) => rows[userId] && troubleMark(rows[userId]));
}
