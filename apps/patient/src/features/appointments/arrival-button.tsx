import {
  type Appointment,
  evaluateArrival,
  PENDING_CHANGE_STATUSES,
  type Practice,
  toWallTime,
} from '@portal/domain';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useHasNetwork } from '../../session/connectivity';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { CheckInError } from './check-in-error';
import { useCheckIn } from './mutations';
import { StageNotice } from './stage-notice';

function OpeningNotice({ opensAt, practice }: { opensAt: string; practice: Practice }) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const now = useNow();
  const { timeZone, checkinWindowMinutes } = practice;
  const opensToday = toWallTime(opensAt, timeZone).date === toWallTime(now, timeZone).date;
  const day = formatInstant('day', opensAt, timeZone);
  const time = formatInstant('zonedTime', opensAt, timeZone);
  return (
    <Notice
      tone="primary"
      icon={Clock}
      title={
        opensToday ? t('checkIn.opensToday', { time }) : t('checkIn.opensLater', { day, time })
      }
      message={t('checkIn.opensHint', { minutes: checkinWindowMinutes })}
    />
  );
}

/** "I have arrived", with the reason below it whenever it is disabled. */
export function ArrivalButton({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  const checkIn = useCheckIn();
  const verdict = evaluateArrival(appointment, useNow());
  const withdrawsChange = verdict.allowed && PENDING_CHANGE_STATUSES.includes(appointment.status);

  function renderExplanation() {
    if (!verdict.allowed) {
      return verdict.reason === 'too_early' ? (
        <OpeningNotice opensAt={verdict.opensAt} practice={appointment.practice} />
      ) : (
        <StageNotice appointment={appointment} />
      );
    }
    if (!hasNetwork || checkIn.isError) return <CheckInError error={checkIn.error} />;
    return (
      <Text color="muted" style={styles.hint}>
        {t('checkIn.hint')}
      </Text>
    );
  }

  return (
    <>
      <Button
        isLarge
        label={t(withdrawsChange ? 'checkIn.keepTimeAndArrive' : 'checkIn.arrive')}
        isDisabled={!verdict.allowed || !hasNetwork}
        isBusy={checkIn.isPending}
        onPress={() => checkIn.mutate(appointment)}
      />
      {renderExplanation()}
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
