import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Localization } from '../src/ports/localization';

export const phoneLocalization: Localization = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  // iOS restarts the app after a language change. Android only returns it to the foreground.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
  preferenceStore: AsyncStorage,
};
