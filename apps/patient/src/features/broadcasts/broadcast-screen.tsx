import type { Broadcast } from '@portal/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import { CallOfficeButton } from '../../layout/call-office-button';
import { EmergencyLine } from '../../layout/emergency-line';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import type { ScreenProps } from '../../navigation/screen-params';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/content-states';
import { Column, Row } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { useSelectItemPatient } from '../patients/patient-switching';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useBroadcast } from './queries';
import { SeverityBadge } from './severity-badge';
import { useBroadcastLabels } from './use-broadcast-labels';
import { useBroadcastReadMark } from './use-broadcast-read-mark';

/** A broadcast can have several patients, so the selection changes only if it is none of them. */
function useSelectRecipient({ patientIds }: Broadcast): void {
  const selectedId = useSelectedPatient().id;
  const [patientId] = patientIds;
  useSelectItemPatient(patientId && !patientIds.includes(selectedId) ? { patientId } : undefined);
}

function BroadcastDetails({ broadcast }: { broadcast: Broadcast }) {
  const { t } = useTranslation();
  const { publisher, publishedTime, expiryTime } = useBroadcastLabels(broadcast);
  useSelectRecipient(broadcast);
  useBroadcastReadMark(broadcast);
  return (
    <>
      <Card>
        <Row>
          <SeverityBadge severity={broadcast.severity} />
        </Row>
        <Heading variant="display">{broadcast.title}</Heading>
        <Column gap="lg">
          <Text variant="small" color="muted">{`${publisher} · ${publishedTime}`}</Text>
          <Text selectable>{broadcast.body}</Text>
          {expiryTime !== null && (
            <Text variant="small" color="muted">
              {t('alerts.expires', { time: expiryTime })}
            </Text>
          )}
        </Column>
      </Card>
      {broadcast.practice && <CallOfficeButton practice={broadcast.practice} />}
    </>
  );
}

export function BroadcastScreen({ route, navigation }: ScreenProps<'Alert'>) {
  const { t } = useTranslation();
  const query = useBroadcast(route.params.broadcastId, useSelectedPatient().id);
  const endedState = (
    <EmptyState icon={BellOff} title={t('alerts.endedTitle')} message={t('alerts.ended')}>
      <Button label={t('alerts.seeAll')} onPress={() => navigation.popTo('Alerts')} />
    </EmptyState>
  );
  return (
    <PatientScreen title={t('alerts.detailTitle')} footer={<EmergencyLine />}>
      <QueryContent query={query}>
        {(broadcast) => (broadcast ? <BroadcastDetails broadcast={broadcast} /> : endedState)}
      </QueryContent>
    </PatientScreen>
  );
}
