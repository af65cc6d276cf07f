import {
  type Appointment,
  evaluateAction,
  getEarliestOfferableStart,
  MINUTE_MS,
} from '@portal/domain';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { useNow } from '../../session/use-now';
import { Card } from '../../ui/card';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { useEarlierTimes, useSetWaitlistChoice } from './queries';

function canMoveEarlier(appointment: Appointment, now: Date): boolean {
  const { startsAt } = appointment;
  const leavesEarlierSlots = startsAt !== null && startsAt > getEarliestOfferableStart(now);
  return leavesEarlierSlots && evaluateAction('acceptOffer', appointment, now).allowed;
}

export function WaitlistCard({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  const now = useNow(MINUTE_MS);
  const { data, isError } = useEarlierTimes(appointment);
  const choice = useSetWaitlistChoice(appointment);

  if (!canMoveEarlier(appointment, now)) return null;
  if (!data) {
    if (!hasNetwork) return <Text color="muted">{t('earlierTimes.waitlistUnknown')}</Text>;
    return isError ? <Text color="muted">{t('earlierTimes.loadFailed')}</Text> : null;
  }
  const description = t(data.isWaiting ? 'earlierTimes.waitlistOn' : 'earlierTimes.waitlistOff');
  return (
    <Card>
      <SwitchRow
        label={t('earlierTimes.waitlist')}
        description={hasNetwork ? description : t('earlierTimes.waitlistOffline')}
        value={choice.isPending ? choice.variables : data.isWaiting}
        isDisabled={!hasNetwork}
        onValueChange={(isWaiting) => {
          if (!choice.isPending) choice.mutate(isWaiting);
        }}
      />
      <ErrorNotice error={choice.error} />
    </Card>
  );
}
