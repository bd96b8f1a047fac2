import { hasRoomForStop } from '@convoy/core/planning/edits';
import { fuelNeeds } from '@convoy/core/planning/fuel-needs';
import { formatShortDistance } from '@convoy/core/units/format';
import { useState } from 'react';

import { useMyId } from '../../hooks/live/useMember';
import useAnswer from '../../hooks/useAnswer';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import AppText from '../base/AppText';
import LoadingState from '../base/LoadingState';
import MenuSheet from '../base/MenuSheet';
import TaskError from '../base/TaskError';
import { placeIcon } from './place-icons';
import { placeText } from './route-words';
import RouteChangeDialog from './RouteChangeDialog';

const { live, places } = convoy;

async function findStations(signal) {
  const route = live.routePosition();
  if (!route) return { needs: [], stations: [] };
  const needs = fuelNeeds(live.store.getState().trip.members, live.cars.getState().rows, route.alongM);
  const found = await Promise.all(needs.map((need) => places.fuelAhead({ ...need, route, signal })));
  return { needs, stations: found.flat().sort((a, b) => a.aheadM - b.aheadM) };
}

function summaryOf({ needs, stations }, units) {
  if (needs.length === 0) return 'Fuel ahead needs a route, and a car whose range is known.';
  const reaches = needs.map(({ fuelType, rangeM, displayName }) => {
    const isElectric = fuelType === 'electric';
    const hasAny = stations.some(({ kind }) => (kind === 'charging') === isElectric);
    const what = isElectric ? ['Chargers', 'No charger'] : ['Stations', 'No station'];
    return `${what[hasAny ? 0 : 1]} on the route within ${formatShortDistance(rangeM, units)}, which ${displayName} can reach.`;
  });
  return reaches.join(' ');
}

/** The stations and chargers along the route that every car can reach. The leader adds one as a stop. */
export default function FuelAhead({ trip, onClose }) {
  const units = useUnits();
  const canAdd = useMyId() === trip.leaderId && hasRoomForStop(trip.stops);
  const found = useAnswer(findStations);
  const [change, setChange] = useState(null);
  if (change) return <RouteChangeDialog {...change} onClose={onClose} />;

  const add = (place) =>
    setChange({ trip, title: `Stop at ${place.label}?`, newStops: live.stopsWithStop(place) });
  const items = (found.data?.stations ?? []).map((station, index) => ({
    key: index,
    icon: placeIcon(station.kind),
    label: station.label,
    detail: placeText(station, units),
    ...(canAdd ? { onPress: () => add(station) } : { role: 'none' }),
  }));
  return (
    <MenuSheet title="Fuel ahead" items={items} onClose={onClose}>
      {found.pending && <LoadingState text="Looking along the route…" />}
      <TaskError task={found} />
      {found.data && (
        <AppText variant="meta" tone="inkSoft">
          {summaryOf(found.data, units)}
          {items.length > 0 && canAdd && ' Tap one to add it as a stop.'}
        </AppText>
      )}
    </MenuSheet>
  );
}
