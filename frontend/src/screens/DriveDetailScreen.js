import { useState } from 'react';

import EmptyState from '../components/base/EmptyState';
import Button from '../components/base/Button';
import ConfirmDialog from '../components/base/ConfirmDialog';
import TaskError from '../components/base/TaskError';
import LoadingState from '../components/base/LoadingState';
import DriveReport from '../components/drive/DriveReport';
import RenameDialog from '../components/drive/RenameDialog';
import Page from '../components/layout/Page';
import DriveAgain from '../components/trip/DriveAgain';
import useDrive from '../hooks/useDrive';
import useTask from '../hooks/useTask';
import useVehicle from '../hooks/useVehicle';
import { convoy } from '../services/convoy';
import { formatDateAndClock } from '../services/dates';
import { saveDownload } from '../services/download';

export default function DriveDetailScreen({ navigation, route }) {
  const loaded = useDrive(route.params.driveId);
  const [dialog, setDialog] = useState(null);
  const exporting = useTask();
  const close = () => setDialog(null);
  const drive = loaded.data;
  const vehicle = useVehicle(drive?.vehicleId);

  if (!drive) {
    return (
      <Page back title="Drive">
        {loaded.pending && <LoadingState />}
        <TaskError task={loaded} />
        {!loaded.pending && !loaded.error && (
          <EmptyState icon="route" title="This drive was deleted" text="Go back to see the others." />
        )}
      </Page>
    );
  }
  const facts = [
    formatDateAndClock(drive.startedAt),
    drive.tripId ? 'Group' : 'Solo',
    vehicle?.name ?? (drive.vehicleId ? 'A deleted vehicle' : 'No vehicle'),
  ];
  return (
    <Page
      back
      title={drive.title}
      subtitle={facts.join(' · ')}
      action={{ icon: 'pen', label: 'Rename', onPress: () => setDialog('rename') }}
    >
      <DriveReport drives={[drive]} />
      {Boolean(drive.tripId) && <DriveAgain load={() => convoy.trips.get(drive.tripId)} />}
      <TaskError task={exporting} />
      <Button
        kind="outline"
        icon="file-export"
        label="Export GPX"
        pending={exporting.pending}
        onPress={() => exporting.run(() => convoy.drives.gpxDownload(drive.id).then(saveDownload))}
      />
      <Button kind="quietDanger" label="Delete drive" onPress={() => setDialog('delete')} />
      {dialog === 'rename' && <RenameDialog drive={drive} onClose={close} />}
      <ConfirmDialog
        visible={dialog === 'delete'}
        title="Delete this drive?"
        text="It is erased from this phone and from your account."
        label="Delete"
        onConfirm={() => convoy.drives.remove(drive.id).then(() => navigation.goBack())}
        onClose={close}
      />
    </Page>
  );
}
