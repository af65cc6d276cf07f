interface ImportMetaEnv {
  /** The API's address, when it is not the origin that serves the console. */
  readonly VITE_API_URL?: string;
}
