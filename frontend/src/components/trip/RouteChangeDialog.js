import useRoutePreview from '../../hooks/useRoutePreview';
import useTask from '../../hooks/useTask';
import { convoy } from '../../services/convoy';
import Dialog from '../base/Dialog';
import RoutePreview from './RoutePreview';
import RouteWarnings from './RouteWarnings';

const MAP_HEIGHT = 160;

/** Shows the leader what `newStops` would do to a running trip before they are saved. With none, it is a reroute. */
export default function RouteChangeDialog({ trip, newStops, title, onClose }) {
  const stops = newStops ?? trip.stops;
  const save = () => (newStops ? convoy.trips.saveItinerary(trip, newStops) : convoy.live.rerouteAll());
  const preview = useRoutePreview({ runningTrip: trip, stops, reason: newStops ? 'edit' : 'reroute' });
  const task = useTask();
  const confirm = {
    label: 'Change the route',
    disabled: !preview.data,
    onPress: () => task.run(() => save().then(onClose)),
  };
  return (
    <Dialog title={title} task={task} confirm={confirm} onClose={onClose}>
      <RouteWarnings stops={stops} preview={preview.data} />
      <RoutePreview stops={stops} avoid={trip.avoid} preview={preview} height={MAP_HEIGHT} />
    </Dialog>
  );
}
