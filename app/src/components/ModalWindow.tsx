import type {ReactNode} from 'react';
import {Modal} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemedRoot} from '../theme/ThemedRoot';

export interface ModalWindowProps {
  label: string;
  /** Also called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A see-through window over the whole display. Screens use Overlay, which adds toasts and questions. */
export function ModalWindow({label, onClose, children}: ModalWindowProps) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemedRoot>{children}</ThemedRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
