import { SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import {
  type ChartIdentity,
  ChartIdentitySchema,
  isValidPlainDate,
  parseWrittenDate,
  PlainDateSchema,
} from '@portal/domain';
import * as v from 'valibot';
import { useStaff } from '../../session/staff-context';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { getDateExample } from './birth-date-wording';

/** The returned function rewrites a date as YYYY-MM-DD, and leaves other text unchanged. */
function useNormalizeBirthDate(): (text: string) => string {
  const { country } = useStaff().profile.practice;
  const { today } = useDateFormatter();
  return (text) => {
    const parsed = parseWrittenDate(text, { country, latestDate: today });
    return parsed.status === 'valid' ? parsed.date : text;
  };
}

export function useIdentitySchema() {
  const normalizeBirthDate = useNormalizeBirthDate();
  return v.object({
    ...ChartIdentitySchema.entries,
    dateOfBirth: v.pipe(v.string(), v.transform(normalizeBirthDate), PlainDateSchema),
  });
}

export function IdentityFields({ form }: { form: UseFormReturnType<ChartIdentity> }) {
  const { country } = useStaff().profile.practice;
  const { formatPlainDate } = useDateFormatter();
  const normalizeBirthDate = useNormalizeBirthDate();
  const dateOfBirth = normalizeBirthDate(form.values.dateOfBirth);
  const dateHint = isValidPlainDate(dateOfBirth)
    ? `Born ${formatPlainDate(dateOfBirth)}`
    : `Such as ${getDateExample(country)}`;
  return (
    <>
      <SimpleGrid cols={2}>
        <TextInput data-autofocus label="First name" {...form.getInputProps('firstName')} />
        <TextInput label="Last name" {...form.getInputProps('lastName')} />
      </SimpleGrid>
      <TextInput label="Birth date" description={dateHint} {...form.getInputProps('dateOfBirth')} />
      <TextInput label="Record number (optional)" {...form.getInputProps('recordNumber')} />
    </>
  );
}
