import { type Appointment, evaluateAction, evaluateArrival } from '@portal/domain';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { CheckInError } from './check-in-error';
import { useCheckIn, useWithdrawChangeRequest } from './mutations';

interface WithdrawButtonProps {
  appointment: Appointment;
  onCheckedIn: () => void;
}

/** Withdraws a pending change, and also checks in inside the check-in window. */
export function WithdrawButton({ appointment, onCheckedIn }: WithdrawButtonProps) {
  const { t } = useTranslation();
  const now = useNow();
  const withdrawal = useWithdrawChangeRequest();
  const checkIn = useCheckIn();

  if (!evaluateAction('withdraw', appointment, now).allowed) return null;
  if (evaluateArrival(appointment, now).allowed) {
    return (
      <>
        <Button
          label={t('checkIn.keepTimeAndArrive')}
          isBusy={checkIn.isPending}
          onPress={() => checkIn.mutate(appointment, { onSuccess: onCheckedIn })}
        />
        <CheckInError error={checkIn.error} />
      </>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('appointmentDetail.withdraw')}
        isBusy={withdrawal.isPending}
        onPress={() => withdrawal.mutate(appointment)}
      />
      <ErrorNotice error={withdrawal.error} />
    </>
  );
}
