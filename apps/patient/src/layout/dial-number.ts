import { Linking } from 'react-native';

/** Always show the number too: a tablet or desktop may have no dialer. */
export function dialNumber(phone: string): void {
  // A comma makes the dialer pause before it sends the extension.
  const dialString = phone.replace('ext.', ',').replace(/[^\d+,]/g, '');
  Linking.openURL(`tel:${dialString}`).catch(() => undefined);
}
