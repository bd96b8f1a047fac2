import { MAX_STOPS, stopLabel } from '@convoy/core/schemas/trip';
import { useState } from 'react';

import { device } from '../../device/device';
import useForm from '../../hooks/useForm';
import { convoy } from '../../services/convoy';
import Button from '../base/Button';
import Labelled from '../base/Labelled';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import LeaveGuard from '../layout/LeaveGuard';
import MapCard from './MapCard';
import PlacePicker from './PlacePicker';
import StopList from './StopList';

function read({ stops }) {
  const labels = stops.map(({ label }) => stopLabel.safeParse(label));
  const wrong = labels.findIndex(({ success }) => !success);
  if (wrong >= 0) return { errors: { stops: `Stop ${wrong + 1}: ${labels[wrong].error.issues[0].message}` } };
  return { values: stops.map(({ id, lat, lon }, index) => ({ id, lat, lon, label: labels[index].data })) };
}

export default function ItineraryForm({ trip, onSaved, onReload }) {
  const [adding, setAdding] = useState(false);
  const form = useForm({
    initial: { stops: trip.stops.map((stop) => ({ ...stop, key: stop.id })) },
    read,
    async save(stops) {
      await convoy.trips.saveItinerary(trip, stops);
      onSaved();
    },
  });
  const { value: stops, error, onChange } = form.field('stops');
  const failure = form.task.error;
  const full = stops.length >= MAX_STOPS;

  // A new stop is usually on the way, so it goes before the destination.
  function add(place) {
    onChange([...stops.slice(0, -1), { ...place, key: device.randomId() }, ...stops.slice(-1)]);
    setAdding(false);
  }

  return (
    <>
      <MapCard pins={stops.map((stop) => ({ ...stop, id: stop.key }))} fit={stops} />
      <Labelled
        label="Stops"
        error={error}
        hint={`Drag to reorder. The last one is the destination. A trip has up to ${MAX_STOPS}.`}
      >
        <StopList stops={stops} onChange={onChange} />
      </Labelled>
      <Button kind="outline" icon="plus" label="Add a stop" disabled={full} onPress={() => setAdding(true)} />
      {failure?.code === 'stale_version' ? (
        <Notice status="danger" text={failure.message} action={{ label: 'Reload', onPress: onReload }} />
      ) : (
        <TaskError task={form.task} />
      )}
      <Button label="Save for everyone" pending={form.task.pending} onPress={() => form.submit()} />
      {adding && <PlacePicker title="Add a stop" onPick={add} onClose={() => setAdding(false)} />}
      <LeaveGuard when={form.dirty && !form.task.pending} />
    </>
  );
}
