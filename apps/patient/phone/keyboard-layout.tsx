import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import type { KeyboardLayout } from '../src/ports/keyboard-layout';

/** Leaves room for a field's error between the field and the keyboard. */
const FIELD_OFFSET = 64;

function HiddenWhileOpen({ children }: { children: ReactNode }) {
  return useKeyboardState((state) => state.isVisible) ? null : children;
}

export const phoneKeyboardLayout: KeyboardLayout = {
  Provider: KeyboardProvider,
  AvoidingView: (props) => <KeyboardAvoidingView behavior="padding" {...props} />,
  AwareScrollView: (props) => <KeyboardAwareScrollView bottomOffset={FIELD_OFFSET} {...props} />,
  HiddenWhileOpen,
};
