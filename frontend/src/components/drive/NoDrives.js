import EmptyState from '../base/EmptyState';

export default function NoDrives({ title = 'No drives yet' }) {
  return (
    <EmptyState icon="route" title={title} text="Start a solo drive or join a trip, and it is saved here." />
  );
}
