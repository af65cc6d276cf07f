import { createContext, Fragment, use } from 'react';
import { ScrollView, View } from 'react-native';
import type { KeyboardLayout } from '../ports/keyboard-layout';

/** For a platform whose keyboard covers nothing. */
export const PLAIN_LAYOUT: KeyboardLayout = {
  Provider: Fragment,
  AvoidingView: View,
  AwareScrollView: ScrollView,
  HiddenWhileOpen: Fragment,
};

export const KeyboardLayoutContext = createContext(PLAIN_LAYOUT);

export function useKeyboardLayout(): KeyboardLayout {
  return use(KeyboardLayoutContext);
}
