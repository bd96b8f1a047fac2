import { formatDistance } from '@convoy/core/units/format';

import useArrivalClock from '../../hooks/live/useArrivalClock';
import useShown from '../../hooks/live/useShown';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Chip from './Chip';

const ETA_KINDS = { typical: 'Typical', live: 'Live' };

/** The distance left to the destination, its ETA, and whether that is typical or live. */
export default function DestinationChip({ name, alone, names = [], ...chip }) {
  const clock = useArrivalClock(convoy.guide.store, ({ destinationEtaS }) => destinationEtaS);
  const etaKind = useShown(convoy.guide.store, (guide) => ETA_KINDS[guide.etaKind]);
  const units = useUnits();
  const left = useShown(convoy.guide.store, ({ destinationM }) => formatDistance(destinationM, units));
  const spoken = [
    `Destination ${name}`,
    clock && `arriving ${clock}, ${etaKind} traffic, ${left} to go`,
    names.length > 0 && `reached by ${names.join(', ')}`,
  ];
  return (
    <Chip
      testID="destination-chip"
      kind={alone ? 'next' : 'plain'}
      icon={alone || !clock ? 'flag-checkered' : undefined}
      label={spoken.filter(Boolean).join(', ')}
      note={clock && `${left} · ${name}`}
      title={clock ? `${clock} · ${etaKind}` : name}
      names={names}
      {...chip}
    />
  );
}
