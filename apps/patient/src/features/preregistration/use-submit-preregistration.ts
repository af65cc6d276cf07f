import { hasProblemCode } from '@portal/api-client';
import {
  type Appointment,
  type Demographics,
  type DemographicsUpdate,
  getChangedSharedDetails,
  type SharedDetails,
} from '@portal/domain';
import { useSubmit } from '../../forms/use-submit';
import { useAccount } from '../../session/account-context';
import { useAppointmentMutation } from '../appointments/mutations';
import { getDraftKey } from './draft-key';
import { refetchDemographics, storeDemographics } from './queries';
import type { DemographicsForm } from './use-demographics-form';

export interface PreregistrationProps {
  appointment: Appointment;
  /** The cached demographics that the form shows. */
  baseline: Demographics;
  onSubmitted: (changedDetails: SharedDetails) => void;
}

export function useSubmitPreregistration(
  form: DemographicsForm,
  { appointment, baseline, onSubmitted }: PreregistrationProps,
) {
  const { queryClient, drafts } = useAccount();
  const params = { path: { id: appointment.id } };
  const preregister = useAppointmentMutation((api, body: DemographicsUpdate) =>
    api.POST('/appointments/{id}/preregistration', { params, body }),
  );

  return useSubmit(form, async (values) => {
    try {
      await preregister.mutateAsync({ ...values, expectedVersion: baseline.version });
    } catch (error) {
      if (hasProblemCode(error, 'version_conflict'))
        await refetchDemographics(queryClient, baseline);
      throw error;
    }
    await storeDemographics(queryClient, { ...baseline, ...values });
    drafts.discard(getDraftKey(appointment));
    onSubmitted(getChangedSharedDetails(baseline, values));
    // The response holds no demographics, and a further correction needs their new version.
    void refetchDemographics(queryClient, baseline);
  });
}
