import EmptyState from '../base/EmptyState';
import OnceRestored from './OnceRestored';

export default function NoDrives({ title = 'No drives yet' }) {
  return (
    <OnceRestored things="drives">
      <EmptyState
        icon="route"
        title={title}
        text="Start a solo drive or join a trip, and it is saved here."
      />
    </OnceRestored>
  );
}
