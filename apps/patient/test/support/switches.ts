import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function setSwitch(label, value) {
  await screen.findByLabelText(label);
  await fireEventAsync(screen.getByLabelText(label), 'valueChange', value);
}

/** Testing Library's `toBeChecked` does not recognize Android's native switch. */
export function getSwitchValue(label) {
  return screen.getByLabelText(label).props[Platform.select({ android: 'on', ios: 'value' })];
}
