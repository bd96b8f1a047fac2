import { Modal } from 'react-native';

import { ANY_ORIENTATION } from '../base/Overlay';
import Page from '../layout/Page';
import PlaceFinder from './PlaceFinder';

/** `onPick` gets `{ label, lat, lon }`. Closing is up to the caller. */
export default function PlacePicker({ visible, title, onPick, onClose }) {
  if (!visible) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={ANY_ORIENTATION}
      onRequestClose={onClose}
    >
      <Page scrolls={false} title={title} action={{ icon: 'xmark', label: 'Close', onPress: onClose }}>
        <PlaceFinder onPick={onPick} />
      </Page>
    </Modal>
  );
}
