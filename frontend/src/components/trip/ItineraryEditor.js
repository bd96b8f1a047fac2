import { hasRoomForStop, withDestination, withStopOnWay } from '@convoy/core/planning/edits';
import { MAX_VIA_POINTS } from '@convoy/core/schemas/route';
import { MAX_STOPS } from '@convoy/core/schemas/trip';
import { formatDistance } from '@convoy/core/units/format';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import usePreviewLine from '../../hooks/usePreviewLine';
import useTask from '../../hooks/useTask';
import useUnits from '../../hooks/useUnits';
import { convoy } from '../../services/convoy';
import Labelled from '../base/Labelled';
import ListCard from '../base/ListCard';
import ListRow from '../base/ListRow';
import Notice from '../base/Notice';
import TaskError from '../base/TaskError';
import AvoidChoices from './AvoidChoices';
import { editable } from './edited-stops';
import { pickFile } from './pick-file';
import PlacePicker from './PlacePicker';
import RoutePreview from './RoutePreview';
import StopList from './StopList';
import ViaList from './ViaList';

const PICKER_TITLES = { destination: 'Destination', stop: 'Add a stop', via: 'Add a via point' };
const STRAY_WORTH_TELLING_M = 500;

/**
 * Edits a `form`'s `stops` and `avoid`, under their `preview`. `doneStopIds` is given for a running trip only.
 * `whenEmpty` is a further row for a trip with no stops, and `onImported` gets what a GPX file held.
 */
export default function ItineraryEditor({ form, preview, here, doneStopIds, whenEmpty, onImported }) {
  const units = useUnits();
  const { value: stops, onChange } = form.field('stops');
  const avoid = form.field('avoid');
  const { line, points } = usePreviewLine(preview.data);
  const [picking, setPicking] = useState(null);
  const [strayM, setStrayM] = useState(0);
  const importing = useTask();
  const isEmpty = stops.length === 0;
  const viaCount = stops.filter(({ via }) => via).length;
  const route = line && { line, alongM: preview.data.fromM };

  function withPlace(place) {
    if (picking === 'destination')
      return withDestination(stops, place, Boolean(doneStopIds?.includes(stops.at(-1)?.id)));
    // Until its road is shaped or being driven, a tour is put together in the order of its stops.
    if (!place.via && viaCount === 0 && !doneStopIds) return [...stops.slice(0, -1), place, stops.at(-1)];
    return withStopOnWay(stops, place, { ...route, stopsM: preview.data?.stopsM, from: here, doneStopIds });
  }

  function pick(place) {
    onChange(withPlace(editable([{ ...place, via: picking === 'via' }])[0]));
    setPicking(null);
    importing.reset();
    // A route that is begun anew has no file to keep to.
    if (isEmpty) setStrayM(0);
  }

  async function importGpx() {
    const file = await pickFile();
    if (!file) return;
    const imported = await convoy.trips.importGpx(file);
    onChange(editable(imported.stops));
    setStrayM(imported.strayM);
    onImported?.(imported);
  }

  const opening = (kind, icon, label = PICKER_TITLES[kind]) => ({
    icon,
    label,
    onPress: () => setPicking(kind),
  });
  return (
    <>
      {!isEmpty && (
        <>
          <RoutePreview stops={stops} avoid={avoid.value} preview={preview} />
          {strayM >= STRAY_WORTH_TELLING_M && (
            <Notice
              status="warning"
              text={`The route leaves the file’s track for ${formatDistance(strayM, units)}, where this map has no open road.`}
            />
          )}
          <Labelled
            label="Stops"
            hint={`Drag to reorder. The last one is the destination. A trip has up to ${MAX_STOPS}.`}
          >
            <StopList stops={stops} preview={preview.data} onChange={onChange} />
          </Labelled>
          <ViaList stops={stops} onChange={onChange} />
        </>
      )}
      <Labelled label={isEmpty ? 'Destination' : 'Change the route'}>
        <ListCard>
          {isEmpty ? (
            <ListRow {...opening('destination', 'magnifying-glass', 'Choose a destination')} />
          ) : (
            <>
              <ListRow {...opening('stop', 'plus')} disabled={!hasRoomForStop(stops)} />
              <ListRow {...opening('via', 'route')} disabled={viaCount >= MAX_VIA_POINTS} />
              <ListRow {...opening('destination', 'flag-checkered', 'Change destination')} />
            </>
          )}
          <ListRow
            icon="file-import"
            label="Import a GPX file"
            detail={isEmpty ? undefined : 'Replaces these stops'}
            disabled={importing.pending}
            trailing={importing.pending && <ActivityIndicator aria-label="Reading the file…" />}
            onPress={() => importing.run(importGpx)}
          />
          {isEmpty && whenEmpty}
        </ListCard>
        <TaskError task={importing} />
      </Labelled>
      {!isEmpty && <AvoidChoices {...avoid} />}
      {picking && (
        <PlacePicker
          title={PICKER_TITLES[picking]}
          stops={stops}
          line={points}
          fit={points.length > 0 ? points : stops}
          route={doneStopIds && route}
          onPick={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}
