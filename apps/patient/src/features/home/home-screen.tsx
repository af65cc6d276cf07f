import { EmergencyLine } from '../../layout/emergency-line';
import { OfflineBar } from '../../layout/offline-bar';
import { QueryFallback } from '../../layout/query-fallback';
import { Card } from '../../ui/card';
import { Screen, ScrollContent } from '../../ui/screen';
import { SplitRow } from '../../ui/stack';
import { EarlierOffers } from '../earlier-times/earlier-offers';
import { GrantEndingNotices } from '../guardianship/grant-ending-notices';
import { VerifyEmailPrompt } from '../account/verify-email-prompt';
import { NotificationPermissionCard } from '../notifications/permission-card';
import { AccessEndedNotice } from '../offline/access-ended-notice';
import { usePrefetch } from '../offline/use-prefetch';
import { PatientChip } from '../patients/patient-chip';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { SettingsButton } from '../settings/settings-button';
import { NextAppointmentCard, NoAppointmentCard } from './next-appointment-card';
import { PrivacyLinks } from './privacy-links';
import { useHome } from './queries';
import { SectionTiles } from './section-tiles';
import { UrgentAlertBanner } from './urgent-alert-banner';

export function HomeScreen() {
  const patient = useSelectedPatient();
  const query = useHome(patient.id);
  usePrefetch(query.isSuccess);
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
      <ScrollContent scrollResetKey={patient.id}>
        {query.data?.urgentAlert && <UrgentAlertBanner alert={query.data.urgentAlert} />}
        <AccessEndedNotice />
        {nextAppointment && <NextAppointmentCard appointment={nextAppointment} />}
        {nextAppointment === null && <NoAppointmentCard />}
        {nextAppointment === undefined && (
          <Card>
            <QueryFallback query={query} />
          </Card>
        )}
        <EarlierOffers key={patient.id} offers={query.data?.earlierOffers} />
        <GrantEndingNotices patient={patient} />
        <NotificationPermissionCard />
        <SectionTiles unread={query.data?.unread} />
        <PrivacyLinks />
        <VerifyEmailPrompt />
      </ScrollContent>
    </Screen>
  );
}
