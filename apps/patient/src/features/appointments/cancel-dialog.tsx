import { type Appointment, CancelRequestSchema } from '@portal/domain';
import * as v from 'valibot';
import { useDraftSaving } from '../../forms/use-draft-saving';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useSubmit } from '../../forms/use-submit';
import { CallOfficeButton } from '../../layout/call-office-button';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useAccount } from '../../session/account-context';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { useAppointmentMutation } from './mutations';
import { ReasonField } from './reason-field';

const CancelDraftSchema = v.object({ reason: v.string() });

interface CancelDialogProps {
  appointment: Appointment;
  onClose: () => void;
}

export function CancelDialog({ appointment, onClose }: CancelDialogProps) {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const { firstName } = useSelectedPatient();
  const { formatDayAndTime } = useDateFormatter();
  const { id, patientId, practiceId, startsAt, provider, practice } = appointment;

  const draftKey = { name: `cancel:${id}`, patientId, practiceId };
  const form = useSchemaForm(
    CancelRequestSchema,
    drafts.find(draftKey, CancelDraftSchema) ?? { reason: '' },
  );
  useDraftSaving(form, draftKey);
  const cancellation = useAppointmentMutation((api, body: { reason: string }) =>
    api.POST('/appointments/{id}/cancel', { params: { path: { id } }, body }),
  );
  const { submit, error, isSubmitting } = useSubmit(form, async (body) => {
    await cancellation.mutateAsync(body);
    drafts.discard(draftKey);
    onClose();
  });

  return (
    <Dialog title={t('cancellation.title', { name: firstName })} onDismiss={onClose}>
      <Text>
        {startsAt
          ? t('cancellation.visitOutcome', {
              time: formatDayAndTime(startsAt, practice.timeZone),
              provider: provider.name,
            })
          : t('cancellation.requestOutcome', { provider: provider.name })}
      </Text>
      <ReasonField control={form.control} name="reason" label={t('cancellation.reason')} />
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t('cancellation.confirm')}
        isBusy={isSubmitting}
        onPress={submit}
      />
      <Button variant="secondary" label={t('cancellation.keep')} onPress={onClose} />
    </Dialog>
  );
}

export function LateCancelDialog({ appointment, onClose }: CancelDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('errors.problems.cancel_too_late')} onDismiss={onClose}>
      <Text>{t('cancellation.tooLate')}</Text>
      <CallOfficeButton practice={appointment.practice} variant="primary" />
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
