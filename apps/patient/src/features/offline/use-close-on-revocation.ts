import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import type { ScreenName } from '../../navigation/screen-params';
import { revokedIdsAtom } from './purge-revoked-data';

/** Screens that continue with the remaining patients. */
const RETAINED_SCREENS: readonly string[] = ['Home', 'PatientSwitcher'] satisfies ScreenName[];

/** Returns to Home when access ends to `patientId` or to an item in the screen's params. */
export function useCloseOnRevocation(patientId: string | undefined): void {
  const atomStore = useStore();
  const navigation = useNavigation();
  const { name, params } = useRoute();

  useEffect(() => {
    if (RETAINED_SCREENS.includes(name)) return;
    return atomStore.sub(revokedIdsAtom, () => {
      const isRevoked = (id: unknown) => atomStore.get(revokedIdsAtom)?.has(id) ?? false;
      if (isRevoked(patientId) || Object.values(params ?? {}).some(isRevoked)) {
        navigation.dispatch(StackActions.popTo('Home'));
      }
    });
  }, [atomStore, navigation, name, params, patientId]);
}
