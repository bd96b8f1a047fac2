import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Modal } from 'react-native';

const Shared = createContext(null);

/** Covers the whole screen with its children. Android's back button and Escape call `onClose`. */
export default function ModalLayer({ label, onClose, children }) {
  const occupy = useContext(Shared);
  useLayoutEffect(() => occupy?.({ label, onClose }), [occupy, label, onClose]);
  if (occupy) return <Shared value={null}>{children}</Shared>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/**
 * One Modal for Layers that replace each other, such as a menu and the dialog that it opens. iOS can refuse a
 * Modal while the last is still closing, and React Native does not try again. It must always hold one ModalLayer.
 */
export function SharedLayer({ children }) {
  const [occupant, occupy] = useState();
  return (
    <ModalLayer {...occupant}>
      <Shared value={occupy}>{children}</Shared>
    </ModalLayer>
  );
}
