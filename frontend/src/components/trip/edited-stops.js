// A stop that is being edited also has a `key`, since a new one has no id yet.
import { stopLabel } from '@convoy/core/schemas/trip';
import { withoutVias } from '@convoy/core/trip/stops';
import { z } from 'zod';

import { device } from '../../device/device';

export const editable = (stops) => stops.map((stop) => ({ ...stop, key: stop.id ?? device.randomId() }));

/** Reads them for saving. A message about a label names its stop. */
export const editedStops = z
  .array(z.any())
  .superRefine((stops, context) =>
    withoutVias(stops).forEach(({ label }, index) => {
      const { error } = stopLabel.safeParse(label);
      if (error) context.addIssue(`Stop ${index + 1}: ${error.issues[0].message}`);
    }),
  )
  .transform((stops) =>
    stops.map(({ id, label, lat, lon, via }) => ({ id, label: stopLabel.parse(label), lat, lon, via })),
  );
