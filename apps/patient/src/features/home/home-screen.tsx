import { EmergencyLine } from '../../layout/emergency-line';
import { OfflineBar } from '../../layout/offline-bar';
import { QueryFallback } from '../../layout/query-fallback';
import { Card } from '../../ui/card';
import { Screen, ScrollContent } from '../../ui/screen';
import { SplitRow } from '../../ui/stack';
import { PatientChip } from '../patients/patient-chip';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { SettingsButton } from '../settings/settings-button';
import { NextAppointmentCard, NoAppointmentCard } from './next-appointment-card';
import { useHome } from './queries';
import { SectionTiles } from './section-tiles';

export function HomeScreen() {
  const query = useHome(useSelectedPatient().id);
  const nextAppointment = query.data?.nextAppointment;
  const header = (
    <>
      <SplitRow>
        <PatientChip />
        <SettingsButton />
      </SplitRow>
      <OfflineBar />
    </>
  );

  return (
    <Screen header={header} footer={<EmergencyLine />}>
      <ScrollContent>
        {nextAppointment && <NextAppointmentCard appointment={nextAppointment} />}
        {nextAppointment === null && <NoAppointmentCard />}
        {nextAppointment === undefined && (
          <Card>
            <QueryFallback query={query} />
          </Card>
        )}
        <SectionTiles unread={query.data?.unread} />
      </ScrollContent>
    </Screen>
  );
}
