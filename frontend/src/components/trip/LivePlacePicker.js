import { findMember } from '@convoy/core/trip/members';
import { useState } from 'react';

import { convoy } from '../../services/convoy';
import PlacePicker from './PlacePicker';
import RouteChangeDialog from './RouteChangeDialog';

const { live } = convoy;

/** The convoy as it is when the picker opens. A map that kept refitting could not be pressed on. */
function sceneOf(trip) {
  const rows = Object.values(live.cars.getState().rows).filter(({ lat }) => lat != null);
  const pins = rows.map(({ userId, isMe, lat, lon }) => ({
    id: userId,
    lat,
    lon,
    label: isMe ? 'You' : findMember(trip, userId)?.displayName,
    brief: true,
  }));
  const route = live.routePosition();
  return { pins, route, line: route?.line.points, stops: trip.stops, fit: pins };
}

/** The leader picks a new destination or a stop on the way, among the cars, and sees the change first. */
export default function LivePlacePicker({ trip, isDestination, onClose }) {
  const [scene] = useState(() => sceneOf(trip));
  const [change, setChange] = useState(null);

  function pick(place) {
    setChange(
      isDestination
        ? { trip, title: `Go to ${place.label}?`, newStops: live.stopsWithDestination(place) }
        : { trip, title: `Stop at ${place.label}?`, newStops: live.stopsWithStop(place) },
    );
  }

  if (change) return <RouteChangeDialog {...change} onClose={onClose} />;
  return (
    <PlacePicker
      title={isDestination ? 'New destination' : 'Add a stop'}
      {...scene}
      onPick={pick}
      onClose={onClose}
    />
  );
}
