export interface Directions {
  /** Opens a maps app with the route to `address`. */
  openRoute(address: string): Promise<void>;
}
