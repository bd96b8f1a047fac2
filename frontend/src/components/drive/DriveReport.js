import { totalOf } from '@convoy/core/drives/metrics';
import { formatDistance, formatDuration, formatFuel, formatSpeed } from '@convoy/core/units/format';
import { useCallback } from 'react';

import useFuelUnit from '../../hooks/useFuelUnit';
import useLoaded from '../../hooks/useLoaded';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import FigureCards from '../base/FigureCards';
import TaskError from '../base/TaskError';
import LoadingState from '../base/LoadingState';
import MapCard from '../trip/MapCard';

const loadTraces = async (ids) => (await Promise.all(ids.map(convoy.drives.trace))).flat();

/** The trace and figures of one drive, or of all the drives of one trip together. */
export default function DriveReport({ drives }) {
  const units = useUnits();
  const fuelUnit = useFuelUnit();
  const ids = drives.map(({ id }) => id).join();
  const trace = useLoaded(useCallback(() => loadTraces(ids.split(',')), [ids]));
  const total = totalOf(drives);
  return (
    <>
      {trace.pending && <LoadingState text="Loading the trace…" />}
      {trace.data?.length > 0 && <MapCard line={trace.data} fit={trace.data} />}
      <TaskError task={trace} />
      <FigureCards
        figures={[
          { label: 'Distance', value: formatDistance(total.distanceKm * 1000, units) },
          { label: 'Moving time', value: formatDuration(total.movingTimeS) },
          { label: 'Top speed', value: formatSpeed(total.topSpeedKmh, units) },
          { label: 'Average speed', value: formatSpeed(total.averageSpeedKmh, units) },
          total.fuelUsed != null && {
            label: 'Fuel used',
            value: formatFuel(total.fuelUsed, total.fuelType, fuelUnit),
          },
        ]}
      />
    </>
  );
}
