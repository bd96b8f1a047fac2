import useRoutePreview from '../../hooks/useRoutePreview';
import useWhereAmI from '../../hooks/useWhereAmI';
import AppText from '../base/AppText';
import { ROAD_KINDS } from './route-words';
import RoutePreview from './RoutePreview';
import StopArrivals from './StopArrivals';

/** A trip's stops and the legs between them. Only a route that `startsHere` has the way to the first stop. */
export default function PlannedRoute({ trip, startsHere }) {
  const { stops, avoid = [] } = trip;
  const from = useWhereAmI(startsHere);
  const preview = useRoutePreview({ stops, avoid, from });
  return (
    <>
      {stops.length > 0 && <RoutePreview stops={stops} avoid={avoid} preview={preview} />}
      <StopArrivals trip={trip} preview={preview.data} />
      {avoid.length > 0 && (
        <AppText variant="meta" tone="inkSoft">
          Avoids {avoid.map((kind) => ROAD_KINDS[kind].label.toLowerCase()).join(', ')}.
        </AppText>
      )}
    </>
  );
}
