import { Modal } from 'react-native';
import type { LayerProps } from './Layer';

/** Covers the whole window, earlier layers included, for as long as it is mounted. */
export function Layer({ label, onClose, children }: LayerProps) {
  return (
    <Modal transparent animationType="fade" aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
