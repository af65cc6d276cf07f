import { useNavigation, useRoute } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import { selectedPatientIdAtom } from '../../session/selected-patient';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/content-states';
import { Screen } from '../../ui/screen';
import { SplitRow } from '../../ui/stack';
import { Heading } from '../../ui/text';
import { useCloseOnRevocation } from '../offline/use-close-on-revocation';
import { SettingsButton } from '../settings/settings-button';
import { usePatients } from './queries';
import { SelectedPatientContext } from './selected-patient-context';

/** Renders its children for the selected patient, or "Add patient" for an account with none. */
export function SelectedPatientProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screenName = useRoute().name;
  const query = usePatients();
  const selectedId = useAtomValue(selectedPatientIdAtom);
  const patient = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];
  useCloseOnRevocation(patient?.id);

  if (patient) {
    // The key discards the screen's state, so that nothing of one patient shows under another.
    // Home resets its own state, which is faster than mounting it again.
    const key = screenName === 'Home' ? undefined : patient.id;
    return (
      <SelectedPatientContext key={key} value={patient}>
        {children}
      </SelectedPatientContext>
    );
  }

  const header = (
    <SplitRow>
      <Heading level={1} variant="title">
        {t('common.appName')}
      </Heading>
      <SettingsButton />
    </SplitRow>
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {() => (
          <EmptyState icon={UserPlus} title={t('patients.noneTitle')} message={t('patients.none')}>
            <Button label={t('patients.add')} onPress={() => navigation.navigate('AddPatient')} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
