import { findInviteCode, formatInviteCode } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useServices } from '../../session/services-context';
import { sessionStateAtom } from '../../session/session-manager';

interface InviteLink {
  code: string;
  /** Keeps the link from opening a screen at the next sign-in or sign-out. */
  markHandled(): void;
}

const InviteLinkContext = createContext<InviteLink | undefined>(undefined);

/**
 * Opens Create account for an invite link, or Add patient once there is a session. The code is
 * not a screen param, because a browser would show a param in the query string.
 */
export function InviteLinkProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { incomingLinks } = useServices();
  const { status } = useAtomValue(sessionStateAtom);
  const [link, setLink] = useState<InviteLink>();

  useEffect(
    () =>
      incomingLinks.subscribe((url) => {
        const code = findInviteCode(url);
        if (code) setLink({ code: formatInviteCode(code), markHandled: () => setLink(undefined) });
      }),
    [incomingLinks],
  );

  useEffect(() => {
    if (!link || status === 'restoring') return;
    if (status === 'signedIn') navigation.navigate('AddPatient');
    else navigation.navigate('CreateAccount');
  }, [link, navigation, status]);

  return <InviteLinkContext value={link}>{children}</InviteLinkContext>;
}

export function useInviteLink(): InviteLink | undefined {
  return use(InviteLinkContext);
}
