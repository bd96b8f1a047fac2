import useDrive from '../../hooks/useDrive';
import SaveOrDiscard from './SaveOrDiscard';

/** A drive that has just ended, or the `message` that says why there is none. */
export default function DriveReview({ driveId, ...rest }) {
  const loading = useDrive(driveId);
  return <SaveOrDiscard drives={loading.data ? [loading.data] : []} loading={loading} {...rest} />;
}
