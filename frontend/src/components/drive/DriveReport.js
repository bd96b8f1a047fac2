import { formatDistance, formatDuration, formatFuel, formatSpeed } from '@convoy/core/units/format';
import { useCallback } from 'react';

import useLoaded from '../../hooks/useLoaded';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import FigureCards from '../base/FigureCards';
import TaskError from '../base/TaskError';
import LoadingState from '../base/LoadingState';
import MapCard from '../trip/MapCard';

/** A drive's trace and figures. */
export default function DriveReport({ drive }) {
  const units = useUnits();
  const trace = useLoaded(useCallback(() => convoy.drives.trace(drive.id), [drive.id]));
  return (
    <>
      {trace.pending && <LoadingState text="Loading the trace…" />}
      {trace.data?.length > 0 && <MapCard line={trace.data} fit={trace.data} />}
      <TaskError task={trace} />
      <FigureCards
        figures={[
          { label: 'Distance', value: formatDistance(drive.distanceKm * 1000, units) },
          { label: 'Moving time', value: formatDuration(drive.movingTimeS) },
          { label: 'Top speed', value: formatSpeed(drive.topSpeedKmh, units) },
          { label: 'Average speed', value: formatSpeed(drive.averageSpeedKmh, units) },
          drive.fuelUsed != null && { label: 'Fuel used', value: formatFuel(drive.fuelUsed, drive.fuelType) },
        ]}
      />
    </>
  );
}
