import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccount } from '../session/account-context';
import type { DraftKey } from '../storage/draft-store';

/** Saves the form's values on every edit. Read them back with `drafts.find` as its defaults. */
export function useDraftSaving<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  { name, patientId, practiceId }: DraftKey,
): void {
  const { drafts } = useAccount();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.save({ name, patientId, practiceId }, values),
      }),
    [subscribe, drafts, name, patientId, practiceId],
  );
}
