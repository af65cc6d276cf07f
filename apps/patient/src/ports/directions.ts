export interface Directions {
  /** Opens a maps app with the route to `address`. */
  openRoute(address: string): Promise<void>;
}

/** Opens the Google Maps app where it is installed, and the website elsewhere. */
export function buildGoogleMapsUrl(address: string): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(address)}`;
}
