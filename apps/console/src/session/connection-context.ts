import { createContext } from 'react';

/** False exactly while the shell displays ConnectionBanner. */
export const IsConnectedContext = createContext(true);
