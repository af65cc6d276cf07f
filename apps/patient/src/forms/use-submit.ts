import { ProblemError } from '@portal/api-client';
import { useRef, useState } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { toFormError } from './use-schema-form';

/** Maps a problem code that is about one field, such as `email_taken`, to that field. */
type FieldsByProblemCode<Values extends FieldValues> = Partial<Record<string, FieldPath<Values>>>;

function listFieldErrors(error: unknown, fieldsByCode: Partial<Record<string, string>>) {
  if (!(error instanceof ProblemError)) return [];
  const { code, errors = [] } = error.problem;
  const field = fieldsByCode[code];
  return field ? [{ field, code }] : errors;
}

/**
 * Validates and submits a form, once at a time. The API's field errors go to their fields, and
 * any other failure is returned as `error`.
 */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (output: Output) => Promise<unknown>,
  fieldsByCode: FieldsByProblemCode<NoInfer<Values>> = {},
) {
  const [error, setError] = useState<unknown>();
  // State would update too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  const isFormField = (path: string): path is FieldPath<Values> =>
    get(form.getValues(), path) !== undefined;

  function showFailure(failure: unknown): void {
    let isShownAtField = false;
    for (const { field, ...fieldError } of listFieldErrors(failure, fieldsByCode)) {
      if (!isFormField(field)) continue;
      form.setError(field, toFormError(fieldError), { shouldFocus: !isShownAtField });
      isShownAtField = true;
    }
    if (!isShownAtField) setError(failure);
  }

  function submit(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setError(undefined);
    form
      .handleSubmit((output) => onValid(output))()
      .catch(showFailure)
      .finally(() => (isRunningRef.current = false));
  }

  return { submit, error, isSubmitting: form.formState.isSubmitting };
}
