import { buildGoogleMapsUrl } from '@portal/patient/src/features/appointments/maps-url';
import type { Directions } from '@portal/patient/src/ports/directions';

export const browserDirections: Directions = {
  openRoute(address) {
    window.open(buildGoogleMapsUrl(address), '_blank', 'noopener,noreferrer');
    return Promise.resolve();
  },
};
