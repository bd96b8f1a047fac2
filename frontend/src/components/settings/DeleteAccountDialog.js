import { convoy } from '../../services/convoy';
import ConfirmDialog from '../base/ConfirmDialog';

export default function DeleteAccountDialog({ onClose }) {
  return (
    <ConfirmDialog
      title="Delete your account?"
      text="Your drives, vehicles and refuels are erased from the server and this phone, and from your other phones when they next connect. A trip that you lead goes on under another member. This cannot be undone."
      label="Delete everything"
      onConfirm={() => convoy.account.deleteAccount()}
      onClose={onClose}
    />
  );
}
