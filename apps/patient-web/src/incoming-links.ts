import type { IncomingLinks } from '@portal/patient/src/ports/incoming-links';

export const browserIncomingLinks: IncomingLinks = {
  subscribe(listener) {
    function reportLocation() {
      const { href, pathname, search } = window.location;
      // A fragment may hold an invite code, which must not stay in the address bar.
      window.history.replaceState(window.history.state, '', pathname + search);
      listener(href);
    }
    reportLocation();
    window.addEventListener('hashchange', reportLocation);
    return () => window.removeEventListener('hashchange', reportLocation);
  },
};
