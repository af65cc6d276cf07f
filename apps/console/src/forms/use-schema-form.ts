import { type FormErrors, useForm } from '@mantine/form';
import { ProblemError } from '@portal/api-client';
import { toFieldError } from '@portal/domain';
import * as v from 'valibot';
import { useWrite, type WriteOptions } from '../session/use-action';
import { describeFieldError } from '../wording/describe-field-error';

interface SchemaFormOptions<Values, Output, Result> extends WriteOptions<Output, Result> {
  schema: v.GenericSchema<unknown, Output>;
  initialValues: Values;
}

/** Keeps the first error of each field. */
function toFormErrors(errors: { field: string; code: string; limit?: number }[]): FormErrors {
  const formErrors: FormErrors = {};
  for (const error of errors) formErrors[error.field] ??= describeFieldError(error);
  return formErrors;
}

/** A Mantine form that validates with `schema`, submits its output and shows the API's field errors. */
export function useSchemaForm<Values extends Record<string, unknown>, Output, Result>({
  schema,
  initialValues,
  ...writeOptions
}: SchemaFormOptions<Values, Output, Result>) {
  const form = useForm<Values>({
    initialValues,
    validate: (values) => toFormErrors(v.safeParse(schema, values).issues?.map(toFieldError) ?? []),
  });

  function focusFirstError(errors: FormErrors): void {
    const [field] = Object.keys(errors);
    if (field) form.getInputNode(field)?.focus();
  }

  const mutation = useWrite({
    ...writeOptions,
    onError(error) {
      if (error instanceof ProblemError) {
        const errors = toFormErrors(error.problem.errors ?? []);
        form.setErrors(errors);
        focusFirstError(errors);
      }
      writeOptions.onError?.(error);
    },
  });

  const handleSubmit = form.onSubmit((values) => {
    if (!mutation.isPending) mutation.mutate(v.parse(schema, values));
  }, focusFirstError);

  return { ...form, mutation, handleSubmit };
}
