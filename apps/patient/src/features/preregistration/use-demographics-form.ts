import {
  type Appointment,
  createDemographicsFormSchema,
  type Demographics,
  type DemographicsInput,
} from '@portal/domain';
import { useEffect, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useAccount } from '../../session/account-context';
import { getDraftKey } from './draft-key';
import { applyEdits, EditsSchema, getEdits, hasEdits } from './edits';

export type DemographicsForm = UseFormReturn<DemographicsInput, unknown, DemographicsInput>;

/**
 * A form whose values are always `baseline` plus the draft. The draft holds only edited fields,
 * so a newer `baseline` updates all the others.
 */
export function useDemographicsForm(
  appointment: Appointment,
  baseline: Demographics,
): DemographicsForm {
  const { drafts } = useAccount();
  const { country } = appointment.practice;
  const schema = useMemo(() => createDemographicsFormSchema(country), [country]);
  const draftKey = useMemo(() => getDraftKey(appointment), [appointment]);
  const form = useSchemaForm(schema, applyEdits(baseline, drafts.find(draftKey, EditsSchema)));
  const { setValues, subscribe } = form;

  useEffect(() => {
    setValues(applyEdits(baseline, drafts.find(draftKey, EditsSchema)));
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (hasEdits(baseline, values)) drafts.save(draftKey, getEdits(baseline, values));
        else drafts.discard(draftKey);
      },
    });
  }, [baseline, drafts, draftKey, setValues, subscribe]);

  return form;
}
