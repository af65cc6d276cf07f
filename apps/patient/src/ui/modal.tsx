import { Modal as NativeModal, type ModalProps } from 'react-native';
import { useIsContentVisible } from './content-visibility';

/** A native modal lies above every view, the lock screen included, so it closes while locked. */
export function Modal(props: Omit<ModalProps, 'visible'>) {
  return <NativeModal {...props} visible={useIsContentVisible()} />;
}
