import type { Appointment } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useProvider } from '../providers/queries';

function RequestedProvider({ providerId }: { providerId: string }) {
  const { t } = useTranslation();
  const { data: provider } = useProvider(providerId);
  return (
    <Text>
      {provider
        ? t('appointmentDetail.newProviderNamed', { provider: provider.name })
        : t('appointmentDetail.newProvider')}
    </Text>
  );
}

/** Lists what a pending reschedule request changes besides the time. */
export function RequestedChange({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { providerId, visitType, reason } = appointment.requestedChange ?? appointment;
  const hasNewProvider = providerId !== appointment.providerId;
  const hasNewVisitType = visitType !== appointment.visitType;
  const hasNewReason = reason !== appointment.reason;

  if (!hasNewProvider && !hasNewVisitType && !hasNewReason) return null;
  return (
    <Card>
      <Text variant="smallLabel" color="muted">
        {t('appointmentDetail.request')}
      </Text>
      {hasNewProvider && <RequestedProvider providerId={providerId} />}
      {hasNewVisitType && <Text>{t(`appointmentDetail.newVisitType.${visitType}`)}</Text>}
      {hasNewReason && <Text>{t('appointmentDetail.newReason', { reason })}</Text>}
    </Card>
  );
}
