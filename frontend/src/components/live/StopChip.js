import { formatDistance } from '@convoy/core/units/format';

import useArrivalClock from '../../hooks/live/useArrivalClock';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Chip from './Chip';
import { compassPoint } from './guidance-words';

const STANDING = {
  next: { kind: 'next', spoken: 'Next stop' },
  later: { spoken: 'Stop' },
  reached: { icon: 'check', spoken: 'Reached stop' },
  skipped: { icon: 'forward', spoken: 'Skipped stop' },
};

/**
 * A stop on the way. `standing` is what it is to me, and `names` are those who have reached it.
 * Once I have `passed` it without stopping, the chip skips it.
 */
export default function StopChip({ stop, standing, names, passed, ...chip }) {
  const { spoken, ...look } = STANDING[standing];
  const ahead = standing === 'next' || standing === 'later';
  const clock = useArrivalClock(convoy.guide.store, ({ stopEtasS }) => (ahead ? stopEtasS[stop.id] : null));
  const units = useUnits();
  const direction = useShown(convoy.guide.store, ({ leftOut }) =>
    leftOut?.stopId === stop.id
      ? `${formatDistance(leftOut.distanceM, units)} ${compassPoint(leftOut.bearingDeg)}`
      : null,
  );
  if (passed) {
    const skip = { label: `Skip ${stop.label}`, onPress: () => convoy.live.skipStop(stop.id) };
    return <Chip kind="action" note={stop.label} title="Skip" names={names} {...chip} {...skip} />;
  }
  const label = [
    `${spoken} ${stop.label}`,
    direction && `no road leads there, ${direction}`,
    clock && `arriving ${clock}`,
    names.length > 0 && `reached by ${names.join(', ')}`,
  ];
  return (
    <Chip
      testID="stop-chip"
      label={label.filter(Boolean).join(', ')}
      note={(clock ?? direction) && stop.label}
      title={clock ?? direction ?? stop.label}
      names={names}
      {...look}
      {...chip}
    />
  );
}
