import { getFullName, type Patient } from '@portal/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { ErrorNotice } from '../../layout/error-notice';
import { PatientScreen } from '../../layout/patient-screen';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { useServices } from '../../session/services-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconText } from '../../ui/icon-text';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen';
import { Heading, Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { ExportStoppedError } from './fetch-export';
import { useDataExport } from './use-data-export';

const CONTENTS = [
  { name: 'details', icon: UserRound },
  { name: 'appointments', icon: Calendar },
  { name: 'messages', icon: MessageCircle },
  { name: 'documents', icon: FileText },
  { name: 'card', icon: CreditCard },
] as const;

function ExportControls({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const { target } = useServices().fileSaver;
  const hasNetwork = useHasNetwork();
  const { startExport, stopExport, status, error, megabyteCount } = useDataExport(patient.id);
  return (
    <>
      <Button
        icon={Download}
        label={t('dataExport.download')}
        isDisabled={!hasNetwork}
        isBusy={status === 'pending'}
        onPress={startExport}
      />
      {!hasNetwork && <Notice tone="warning" message={t('dataExport.needsNetwork')} />}
      {status === 'pending' && (
        <Notice
          tone="primary"
          title={t(megabyteCount > 0 ? 'dataExport.progress' : 'dataExport.starting', {
            megabyteCount,
          })}
          message={t('dataExport.keepOpen')}
        >
          <Button variant="secondary" label={t('dataExport.stop')} onPress={stopExport} />
        </Notice>
      )}
      {status === 'success' && (
        <Notice
          tone="success"
          title={t('dataExport.doneTitle', { name: getFullName(patient) })}
          message={t(`dataExport.done.${target}`)}
          isAnnounced
        />
      )}
      {error instanceof ExportStoppedError ? (
        <Notice tone="muted" message={t('dataExport.stopped')} isAnnounced />
      ) : (
        <ErrorNotice error={error} />
      )}
    </>
  );
}

export function DataExportScreen() {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  return (
    <PatientScreen title={t('dataExport.title')}>
      <ScrollContent>
        <Text>{t('dataExport.intro', { name: patient.firstName })}</Text>
        <ExportControls key={patient.id} patient={patient} />
        <Card>
          <Heading>{t('dataExport.contentsTitle')}</Heading>
          {CONTENTS.map(({ name, icon }) => (
            <IconText key={name} icon={icon}>
              {t(`dataExport.contents.${name}`)}
            </IconText>
          ))}
        </Card>
        <Text variant="small" color="muted">
          {t('dataExport.format')}
        </Text>
      </ScrollContent>
    </PatientScreen>
  );
}
