import { type Patient, type PushData, PushDataSchema } from '@portal/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';
import { useTranslation } from '../../locales/language-context';
import type { NotificationEvent, Notifier } from '../../ports/notifier';
import type { Account } from '../../session/account';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import { sessionStateAtom, signedInAccountAtom } from '../../session/session-manager';
import { useIsContentVisible } from '../../ui/content-visibility';
import { createPatientsQuery } from '../patients/queries';
import { startDeviceRegistration } from './device-registration';
import { getItemRoute } from './item-route';

/** The cache answers offline. A miss asks the API: another device may have added the patient. */
async function hasPatient({ api, queryClient }: Account, patientId: string): Promise<boolean> {
  const query = createPatientsQuery(api);
  const isMatch = ({ id }: Patient) => id === patientId;
  if (queryClient.getQueryData(query.queryKey)?.some(isMatch)) return true;
  const patients = await queryClient.query({ ...query, staleTime: 0 }).catch(() => []);
  return patients.some(isMatch);
}

/** Returns the function that queues a tap. The latest tap opens its item once `account` is set. */
function useTapNavigation(account: Account | undefined): (tap: PushData) => void {
  const navigation = useNavigation();
  const [pendingTap, setPendingTap] = useState<PushData>();

  useEffect(() => {
    if (!account || !pendingTap) return;
    let isCurrent = true;
    void hasPatient(account, pendingTap.patientId).then((isLinked) => {
      if (!isCurrent) return;
      setPendingTap(undefined);
      if (!isLinked) return;
      // The reset closes the previous patient's screens, which would select that patient again.
      const routes = [{ name: 'Home' }, getItemRoute(pendingTap)];
      navigation.dispatch(CommonActions.reset({ index: 1, routes }));
      account.atomStore.set(selectedPatientIdAtom, pendingTap.patientId);
    });
    return () => {
      isCurrent = false;
    };
  }, [account, navigation, pendingTap]);

  return setPendingTap;
}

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
