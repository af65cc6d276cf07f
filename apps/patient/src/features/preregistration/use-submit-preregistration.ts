import type { Appointment, Demographics, DemographicsInput } from '@portal/domain';
import { useSubmit } from '../../forms/use-submit';
import { useAccount } from '../../session/account-context';
import { useAppointmentMutation } from '../appointments/mutations';
import { getDraftKey } from './draft-key';
import { applyEdits, getEdits, hasEdits } from './edits';
import { readDemographics, storeDemographics } from './queries';
import type { DemographicsForm } from './use-demographics-form';

/** The server has a newer value for a field that the user did not edit. */
export class StaleDemographicsError extends Error {}

export interface PreregistrationProps {
  appointment: Appointment;
  /** The cached demographics that the form shows. */
  baseline: Demographics;
  onSubmitted: () => void;
}

export function useSubmitPreregistration(
  form: DemographicsForm,
  { appointment, baseline, onSubmitted }: PreregistrationProps,
) {
  const { api, queryClient, drafts } = useAccount();
  const params = { path: { id: appointment.id } };
  const preregister = useAppointmentMutation((client, body: DemographicsInput) =>
    client.POST('/appointments/{id}/preregistration', { params, body }),
  );

  /** The API replaces every field, so a stale form is refreshed for review instead of sent. */
  async function assertFormIsCurrent(): Promise<void> {
    const edits = getEdits(baseline, form.getValues());
    const latest = await readDemographics(api, appointment);
    if (hasEdits(applyEdits(baseline, edits), applyEdits(latest, edits))) {
      await storeDemographics(queryClient, latest);
      throw new StaleDemographicsError();
    }
  }

  return useSubmit(form, async (values) => {
    await assertFormIsCurrent();
    await preregister.mutateAsync(values);
    await storeDemographics(queryClient, { ...baseline, ...values });
    drafts.discard(getDraftKey(appointment));
    onSubmitted();
  });
}
