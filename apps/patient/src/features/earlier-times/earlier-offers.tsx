import { ProblemError } from '@portal/api-client';
import type { Appointment, EarlierOffer } from '@portal/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Notice } from '../../ui/notice';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { OfferCard } from './offer-card';
import { useEarlierTimes, useAcceptOffer } from './queries';

/** The selected patient's offers. The outcome of an acceptance shows until the screen loses focus. */
export function EarlierOffers({ offers = [] }: { offers: EarlierOffer[] | undefined }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const name = useSelectedPatient().firstName;
  const acceptance = useAcceptOffer();
  const { data: movedVisit, error, variables: answeredId, reset } = acceptance;
  useFocusEffect(useCallback(() => reset, [reset]));

  const isRefused = error instanceof ProblemError && error.problem.code === 'offer_unavailable';
  const hasOutcome = isRefused || acceptance.isSuccess;
  const visibleOffers = hasOutcome ? offers.filter(({ id }) => id !== answeredId) : offers;
  return (
    <>
      {movedVisit?.startsAt && (
        <Notice
          tone="success"
          title={t('earlierTimes.movedTitle')}
          message={t('earlierTimes.moved', {
            name,
            time: formatDayAndTime(movedVisit.startsAt, movedVisit.practice.timeZone),
          })}
          isAnnounced
        />
      )}
      {isRefused ? (
        <Notice
          tone="primary"
          title={t('earlierTimes.ended.unavailable')}
          message={t('earlierTimes.notMoved', { name })}
          isAnnounced
        />
      ) : (
        <ErrorNotice error={error} />
      )}
      {visibleOffers.map((offer) => (
        <OfferCard
          key={offer.id}
          offer={offer}
          isAccepting={acceptance.isPending}
          onAccept={() => acceptance.mutate(offer.id)}
        />
      ))}
    </>
  );
}

export function AppointmentOffers({ appointment }: { appointment: Appointment }) {
  const { data } = useEarlierTimes(appointment);
  return appointment.status === 'confirmed' ? <EarlierOffers offers={data?.offers} /> : null;
}
