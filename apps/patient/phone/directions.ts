import { Linking, Platform } from 'react-native';
import { buildGoogleMapsUrl } from '../src/features/appointments/maps-url';
import type { Directions } from '../src/ports/directions';

export const phoneDirections: Directions = {
  async openRoute(address) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${encodeURIComponent(address)}`
        : buildGoogleMapsUrl(address),
    );
  },
};
