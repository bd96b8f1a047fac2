import useArrivalClock from '../../hooks/live/useArrivalClock';
import useShown from '../../hooks/live/useShown';
import { convoy } from '../../services/convoy';
import Chip from './Chip';

const ETA_KINDS = { typical: 'Typical', live: 'Live traffic' };

/** The ETA to the destination, and whether it is typical or live. `alone`, it has room for the place's name. */
export default function DestinationChip({ name, alone, names = [], ...chip }) {
  const clock = useArrivalClock(convoy.guide.store, ({ destinationEtaS }) => destinationEtaS);
  const etaKind = useShown(convoy.guide.store, (guide) => ETA_KINDS[guide.etaKind]);
  const spoken = [
    `Destination ${name}`,
    clock && `arriving ${clock}, ${etaKind}`,
    names.length > 0 && `reached by ${names.join(', ')}`,
  ];
  return (
    <Chip
      testID="destination-chip"
      kind={alone ? 'next' : 'plain'}
      icon="flag-checkered"
      label={spoken.filter(Boolean).join(', ')}
      note={clock && (alone ? name : etaKind)}
      title={clock ? (alone ? `${clock} · ${etaKind}` : clock) : name}
      names={names}
      wide={alone}
      {...chip}
    />
  );
}
