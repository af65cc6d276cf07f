import { useDebouncedValue } from '@mantine/hooks';
import { hasProblemCode } from '@portal/api-client';
import { getFullName, type StaffAppointment } from '@portal/domain';
import { openConfirmDialog } from '../../../forms/confirm-dialog';
import { useStaff } from '../../../session/staff-context';
import { useWrite } from '../../../session/use-action';
import { showErrorToast } from '../../../ui/toasts';
import { describeError } from '../../../wording/describe-error';
import type { DateFormatter } from '../../../wording/use-date-formatter';
import { describeChange } from '../describe-change';
import { APPOINTMENT_QUERY_KEY, fetchAppointment } from '../queries';
import { sendStatusAction, type StatusAction } from './status-actions';
import type { VisitCommand } from './visit-commands';

/** A click this soon after a row changed was aimed at its previous button. */
const COOLDOWN_MS = 600;

export function useCommandRunner(visit: StaffAppointment, formatter: DateFormatter) {
  const { api } = useStaff();
  const [settledVersion] = useDebouncedValue(visit.version, COOLDOWN_MS);

  async function showRefusal(error: Error): Promise<void> {
    const latest = hasProblemCode(error, 'version_conflict')
      ? await fetchAppointment(api, visit.id).catch(() => undefined)
      : undefined;
    const message = latest ? describeChange(visit, latest, formatter) : describeError(error);
    showErrorToast(`Not done for ${getFullName(visit.patient)}. ${message}`);
  }

  function confirmOverlap(action: StatusAction): void {
    openConfirmDialog('Keep both visits?', {
      message: `${visit.provider.name} has another visit at the same time as ${getFullName(visit.patient)}’s.`,
      confirmLabel: 'Undo and keep both',
      submit: () => sendStatusAction(api, action, visit, { allowOverlap: true }),
      invalidates: [APPOINTMENT_QUERY_KEY],
    });
  }

  function handleRefusal(error: Error, action: StatusAction): void {
    if (hasProblemCode(error, 'provider_overlap')) confirmOverlap(action);
    else void showRefusal(error);
  }

  const mutation = useWrite({
    submit: (action: StatusAction) => sendStatusAction(api, action, visit),
    invalidates: [APPOINTMENT_QUERY_KEY],
  });
  const isBusy = mutation.isPending || settledVersion !== visit.version;

  function runCommand(command: VisitCommand): void {
    if (isBusy) return;
    if ('openDialog' in command) command.openDialog(visit);
    else mutation.mutate(command.action, { onError: handleRefusal });
  }

  return { runCommand, isBusy };
}
