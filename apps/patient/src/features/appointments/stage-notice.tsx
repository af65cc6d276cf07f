import type { Appointment } from '@portal/domain';
import { useTranslation } from '../../locales/language-context';
import { useNow } from '../../session/use-now';
import { Notice } from '../../ui/notice';
import type { Tone } from '../../ui/theme';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { getVisitStage, type VisitStage } from './visit-stage';

const STAGE_TONES: Record<VisitStage, Tone> = {
  requested: 'warning',
  overdue: 'warning',
  reschedule_requested: 'warning',
  cancel_requested: 'warning',
  rescheduleRefused: 'warning',
  cancelRefused: 'warning',
  late: 'warning',
  confirmed: 'success',
  confirmedByPhone: 'success',
  waiting: 'success',
  called: 'primary',
  elapsed: 'muted',
  completed: 'muted',
  declined: 'muted',
  cancelledByPatient: 'muted',
  cancelledByPractice: 'muted',
  noShow: 'muted',
};

/** Explains the status and what happens next. Screen readers hear each change. */
export function StageNotice({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const { firstName } = useSelectedPatient();
  const stage = getVisitStage(appointment, useNow());
  if (stage === 'confirmed' && !appointment.practice.subscribed) {
    return (
      <Notice tone="muted" message={t('appointmentDetail.unsubscribed', { name: firstName })} />
    );
  }
  return (
    <Notice
      tone={STAGE_TONES[stage]}
      title={stage === 'late' ? t('checkIn.lateTitle') : undefined}
      message={t(`appointmentDetail.stage.${stage}`, { name: firstName })}
      isAnnounced
    />
  );
}
