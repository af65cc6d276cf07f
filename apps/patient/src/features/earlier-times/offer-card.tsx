import { type EarlierOffer, getOfferStatus } from '@portal/domain';
import Clock from 'lucide-react-native/icons/clock';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useHasNetwork } from '../../session/connectivity';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useDeclineOffer } from './queries';

interface OfferCardProps {
  offer: EarlierOffer;
  isAccepting: boolean;
  onAccept: () => void;
}

export function OfferCard({ offer, isAccepting, onAccept }: OfferCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const name = useSelectedPatient().firstName;
  const hasNetwork = useHasNetwork();
  const decline = useDeclineOffer();
  const status = getOfferStatus(offer, useNow());
  const offeredTime = formatDayAndTime(offer.startsAt, offer.timeZone);
  const visitTime = formatDayAndTime(offer.visitStartsAt, offer.timeZone);
  const expiryTime = formatDayAndTime(offer.expiresAt, offer.timeZone);
  const declineProps = { isBusy: decline.isPending, onPress: () => decline.mutate(offer.id) };

  if (status !== 'open') {
    return (
      <Notice
        tone="primary"
        title={t(`earlierTimes.ended.${status}`)}
        message={t('earlierTimes.stillBooked', { name, time: visitTime })}
      >
        {hasNetwork && (
          <Button variant="secondary" label={t('earlierTimes.dismiss')} {...declineProps} />
        )}
        <ErrorNotice error={decline.error} />
      </Notice>
    );
  }
  return (
    <Card>
      <Text variant="label" color="primary">
        {t('earlierTimes.offerTitle')}
      </Text>
      <Text variant="heading">{offeredTime}</Text>
      <Text>
        {t('earlierTimes.comparison', { name, provider: offer.providerName, time: visitTime })}
      </Text>
      <Notice
        tone="warning"
        icon={Clock}
        message={t('earlierTimes.deadline', { time: expiryTime })}
      />
      <Button
        label={t('earlierTimes.accept')}
        spokenLabel={t('earlierTimes.acceptSpoken', { time: offeredTime })}
        isDisabled={!hasNetwork || decline.isPending}
        isBusy={isAccepting}
        onPress={onAccept}
      />
      <Button
        variant="secondary"
        label={t('earlierTimes.decline')}
        isDisabled={!hasNetwork || isAccepting}
        {...declineProps}
      />
      {!hasNetwork && <Text color="muted">{t('earlierTimes.offerOffline')}</Text>}
      <ErrorNotice error={decline.error} />
    </Card>
  );
}
