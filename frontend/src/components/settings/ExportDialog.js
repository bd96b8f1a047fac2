import { convoy } from '../../services/convoy';
import { saveDownload } from '../../services/download';
import ConfirmDialog from '../base/ConfirmDialog';

async function exportData() {
  await convoy.sync.now();
  await saveDownload({ path: '/me/export', fileName: 'convoy-export.json', mimeType: 'application/json' });
}

export default function ExportDialog({ onClose }) {
  return (
    <ConfirmDialog
      title="Export your data"
      text="You get one JSON file with all that is backed up: your profile, vehicles, refuels, trips and every point of your drives. It shows where you have been, so keep it safe."
      label="Export"
      kind="primary"
      onConfirm={exportData}
      onClose={onClose}
    />
  );
}
