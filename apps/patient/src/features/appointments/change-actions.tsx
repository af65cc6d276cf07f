import { type Appointment, evaluateAction } from '@portal/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Row } from '../../ui/stack';
import { CancelDialog, LateCancelDialog } from './cancel-dialog';
import { getVisitStage } from './visit-stage';

function CancelButton({
  appointment,
  isTooLate,
}: {
  appointment: Appointment;
  isTooLate: boolean;
}) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const DialogComponent = isTooLate ? LateCancelDialog : CancelDialog;
  return (
    <>
      <Button
        variant="dangerSecondary"
        label={t('cancellation.open')}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <DialogComponent appointment={appointment} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

/** Cancel stays enabled after its cutoff, so that a tap can explain what to do instead. */
export function ChangeActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const cancelVerdict = evaluateAction('cancel', appointment, now);
  const isTooLate = !cancelVerdict.allowed && cancelVerdict.reason === 'cancel_too_late';

  if (!cancelVerdict.allowed && !isTooLate) return null;
  if (getVisitStage(appointment, now) === 'elapsed') return null;
  return (
    <Row style={styles.row}>
      {evaluateAction('reschedule', appointment, now).allowed && (
        <Button
          variant="secondary"
          label={t('appointmentDetail.reschedule')}
          onPress={() => navigation.navigate('Reschedule', { appointmentId: appointment.id })}
          style={styles.button}
        />
      )}
      <CancelButton appointment={appointment} isTooLate={isTooLate} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '48%' },
});
