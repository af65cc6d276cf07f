import { type Appointment, evaluateAction } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useNow } from '../../session/use-now';
import { Card } from '../../ui/card';
import { Column } from '../../ui/stack';
import { Text } from '../../ui/text';

export function AppointmentFacts({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const now = useNow();
  const { reason, cancelReason, preregStatus, practice } = appointment;

  function describePreregistration(): string | undefined {
    if (preregStatus !== 'not_started') return t(`appointmentDetail.preregStatus.${preregStatus}`);
    const verdict = evaluateAction('preregister', appointment, now);
    if (verdict.allowed || verdict.reason !== 'too_early') return undefined;
    const time = formatDayAndTime(verdict.opensAt, practice.timeZone);
    return t('appointmentDetail.preregistrationOpens', { time });
  }

  const facts = [
    { label: t('appointmentDetail.reason'), text: reason },
    { label: t('appointmentDetail.cancelReason'), text: cancelReason },
    { label: t('appointmentDetail.preregistration'), text: describePreregistration() },
  ].filter(({ text }) => text);

  if (facts.length === 0) return null;
  return (
    <Card>
      {facts.map(({ label, text }) => (
        <Column key={label} gap="xs">
          <Text variant="smallLabel" color="muted">
            {label}
          </Text>
          <Text>{text}</Text>
        </Column>
      ))}
    </Card>
  );
}
