import Blank from '../base/Blank';

export default function NoDrives({ title = 'No drives yet' }) {
  return <Blank icon="route" title={title} text="Start a solo drive or join a trip, and it is saved here." />;
}
