import { toNestErrors } from '@hookform/resolvers';
import { toFieldError } from '@portal/domain';
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
} from 'react-hook-form';
import * as v from 'valibot';

/** A field error holds the domain's code in `type` and its limit in `message`. */
export function toFormError({ code, limit }: { code: string; limit?: number }): FieldError {
  return { type: code, message: limit?.toString() };
}

// The published valibot resolver drops the limit that a message such as "at most 300" needs.
function createResolver<Values extends FieldValues, Output>(
  schema: v.GenericSchema<unknown, Output>,
): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const error of result.issues.map(toFieldError)) {
      errorsByPath[error.field] ??= toFormError(error);
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** A form that validates with the same domain schema as the API. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<unknown, Output>,
  defaultValues: Values,
) {
  return useForm<Values, unknown, Output>({
    resolver: createResolver<Values, Output>(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
