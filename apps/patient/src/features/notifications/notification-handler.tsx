import { PushDataSchema } from '@portal/domain';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useTranslation } from '../../locales/language-context';
import type { NotificationEvent, Notifier } from '../../ports/notifier';
import { sessionStateAtom, signedInAccountAtom } from '../../session/session-manager';
import { useIsContentVisible } from '../../ui/content-visibility';
import { startDeviceRegistration } from './device-registration';
import { useTapNavigation } from './use-tap-navigation';

/** Connects the notifier to the session and to navigation. */
export function NotificationHandler({ notifier }: { notifier: Notifier }) {
  const { language } = useTranslation();
  const session = useAtomValue(sessionStateAtom);
  const account = useAtomValue(signedInAccountAtom);
  // An item that opened behind the lock could be marked as read without being seen.
  const isUnlocked = useIsContentVisible();
  const queueTap = useTapNavigation(isUnlocked ? account : undefined);

  const handleEvent = useEffectEvent(({ action, data }: NotificationEvent) => {
    const payload = v.safeParse(PushDataSchema, data);
    if (!payload.success) return;
    // Only the queries on screen refetch now. The others do when their screen gains focus.
    void account?.queryClient.invalidateQueries();
    if (action === 'tapped') queueTap(payload.output);
  });

  useEffect(() => notifier.onReceive((event) => handleEvent(event)), [notifier]);
  useEffect(
    () => account && startDeviceRegistration(account, notifier, language),
    [account, notifier, language],
  );
  useEffect(() => {
    if (session.status === 'signedOut') void notifier.dismissAll();
  }, [session.status, notifier]);

  return null;
}
