import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { OfflineBar } from '../../layout/offline-bar';
import { ScreenHeader } from '../../layout/screen-header';
import type { ScreenProps } from '../../navigation/screen-params';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { GrantEndingNotices } from '../guardianship/grant-ending-notices';
import { PatientRow } from './patient-row';
import { useSwitchPatient } from './patient-switching';
import { usePatients } from './queries';
import { useSelectedPatient } from './selected-patient-context';

export function PatientSwitcherScreen({ navigation }: ScreenProps<'PatientSwitcher'>) {
  const { t } = useTranslation();
  const { data: patients } = usePatients();
  const selectedId = useSelectedPatient().id;
  const switchPatient = useSwitchPatient();

  function choosePatient(patientId: string): void {
    if (patientId === selectedId) navigation.goBack();
    else switchPatient(patientId);
  }

  return (
    <Screen header={<ScreenHeader title={t('patients.title')} />}>
      <ScrollContent>
        <OfflineBar />
        {patients?.map((patient) => (
          <PatientRow
            key={patient.id}
            patient={patient}
            isSelected={patient.id === selectedId}
            onPress={() => choosePatient(patient.id)}
          />
        ))}
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('patients.add')}
          onPress={() => navigation.navigate('AddPatient')}
        />
        {patients?.map((patient) => (
          <GrantEndingNotices key={patient.id} patient={patient} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
