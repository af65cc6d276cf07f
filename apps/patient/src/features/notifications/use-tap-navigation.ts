import type { Patient, PushData } from '@portal/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Account } from '../../session/account';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import { createPatientsQuery } from '../patients/queries';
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
export function useTapNavigation(account: Account | undefined): (tap: PushData) => void {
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
