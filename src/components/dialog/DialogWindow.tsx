import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

interface DialogWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Keeps focus and screen readers inside a dialog. On iOS, heroui's own overlay does that. */
export function DialogWindow({ title, onClose, children }: DialogWindowProps): ReactElement {
  if (Platform.OS === 'ios') return <>{children}</>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
