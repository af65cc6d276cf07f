import { Linking } from 'react-native';
import type { IncomingLinks } from '../src/ports/incoming-links';

export const phoneIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => {
      if (url) listener(url);
    });
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
