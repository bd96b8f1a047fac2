import ModalLayer from '../base/ModalLayer';
import Page from '../layout/Page';
import PlaceFinder from './PlaceFinder';

/** `onPick` gets `{ label, lat, lon }`. Closing is up to the caller. The other props are PlaceFinder's. */
export default function PlacePicker({ title, onClose, ...finder }) {
  return (
    <ModalLayer label={title} onClose={onClose}>
      <Page scrolls={false} title={title} action={{ icon: 'xmark', label: 'Close', onPress: onClose }}>
        <PlaceFinder {...finder} />
      </Page>
    </ModalLayer>
  );
}
