import { MINUTE_MS } from '@portal/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { OfflineBar } from '../../layout/offline-bar';
import { ScreenHeader } from '../../layout/screen-header';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { FamilyAgenda } from '../family/family-agenda';
import { findMemberSummary } from '../family/member-summary';
import { useFamily } from '../family/queries';
import { GrantEndingNotices } from '../guardianship/grant-ending-notices';
import { PatientRow } from './patient-row';
import { useSwitchPatient } from './patient-switching';
import { usePatients } from './queries';
import { useSelectedPatient } from './selected-patient-context';

export function PatientSwitcherScreen({ navigation }: ScreenProps<'PatientSwitcher'>) {
  const { t } = useTranslation();
  const { data: patients = [] } = usePatients();
  const { data: family } = useFamily();
  const now = useNow(MINUTE_MS);
  const selectedId = useSelectedPatient().id;
  const switchPatient = useSwitchPatient();

  function choosePatient(patientId: string): void {
    if (patientId === selectedId) navigation.goBack();
    else switchPatient(patientId);
  }

  const patientList = (
    <>
      <OfflineBar />
      {patients.map((patient) => (
        <PatientRow
          key={patient.id}
          patient={patient}
          summary={findMemberSummary(family, patient.id, now)}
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
      {patients.map((patient) => (
        <GrantEndingNotices key={patient.id} patient={patient} />
      ))}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('patients.title')} />}>
      {patients.length > 1 ? (
        <FamilyAgenda patients={patients} header={patientList} />
      ) : (
        <ScrollContent>{patientList}</ScrollContent>
      )}
    </Screen>
  );
}
