import { createContext, use } from 'react';

export const ContentVisibilityContext = createContext(true);

/** False under the lock screen, where screens stay mounted but must not show or speak anything. */
export function useIsContentVisible(): boolean {
  return use(ContentVisibilityContext);
}
