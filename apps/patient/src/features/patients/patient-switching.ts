import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import type { ScreenName } from '../../navigation/screen-params';
import { selectedPatientIdAtom } from '../../session/selected-patient';

/** Screens that make sense for any patient. The others show one patient's item or form. */
const SECTION_SCREENS: readonly string[] = [
  'Home',
  'Appointments',
  'Messages',
  'Alerts',
  'DiscountCard',
  'Documents',
  'Providers',
  'Provider',
] satisfies ScreenName[];

/** Selects a patient and closes every screen that belongs to the previous one. */
export function useSwitchPatient(): (patientId: string) => void {
  const navigation = useNavigation();
  const setSelectedPatientId = useSetAtom(selectedPatientIdAtom);
  return (patientId) => {
    navigation.dispatch(({ routes }) => {
      const firstItemIndex = routes.findIndex((route) => !SECTION_SCREENS.includes(route.name));
      return StackActions.pop(routes.length - firstItemIndex);
    });
    setSelectedPatientId(patientId);
  };
}

/** Call this on every item screen: a deep link may open the item of an unselected patient. */
export function useSelectItemPatient(item: { patientId: string } | undefined): void {
  const setSelectedPatientId = useSetAtom(selectedPatientIdAtom);
  const patientId = item?.patientId;
  useFocusEffect(
    useCallback(() => {
      if (patientId !== undefined) setSelectedPatientId(patientId);
    }, [patientId, setSelectedPatientId]),
  );
}
