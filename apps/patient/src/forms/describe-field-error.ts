import { FieldErrorCodeSchema } from '@portal/domain';
import type { TFunction } from 'i18next';
import type { FieldError } from 'react-hook-form';
import * as v from 'valibot';
import { describeProblemCode } from '../locales/describe-error';

export function describeFieldError(t: TFunction, label: string, error: FieldError): string {
  return v.is(FieldErrorCodeSchema, error.type)
    ? t(`validation.${error.type}`, { label, limit: error.message })
    : describeProblemCode(t, error.type);
}
