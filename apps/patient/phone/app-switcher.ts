import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from '../src/ports/app-switcher';

const MAX_BLUR_INTENSITY = 1;

export const phoneAppSwitcher: AppSwitcher = {
  setPreviewHidden(isHidden) {
    if (Platform.OS === 'android') {
      // Android has no `inactive` state in which to render a cover, so this sets FLAG_SECURE.
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
