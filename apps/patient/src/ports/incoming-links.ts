/** The URLs that open the app, with the fragment that the navigation library drops. */
export interface IncomingLinks {
  /** Reports the launch URL, then each later one. Returns a function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
