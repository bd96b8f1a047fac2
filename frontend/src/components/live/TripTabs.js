import { isLowRange } from '@convoy/core/fuel/range';

import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import Segmented from '../base/Segmented';

/** The Fuel tab says when someone is low, since its rows are out of sight for most of a drive. */
export default function TripTabs(props) {
  const lowCount = useShown(
    convoy.live.cars,
    ({ rows }) => Object.values(rows).filter(({ rangeKm }) => isLowRange(rangeKm)).length,
  );
  const options = [
    { value: 'convoy', label: 'Convoy' },
    { value: 'fuel', label: lowCount > 0 ? `Fuel · ${lowCount} low` : 'Fuel' },
  ];
  return <Segmented label="Details" options={options} {...props} />;
}
