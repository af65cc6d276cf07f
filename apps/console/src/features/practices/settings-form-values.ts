import { failWith, type PracticeSettings, PracticeUpdateSchema } from '@portal/domain';
import * as v from 'valibot';

/** Lowering the age ends grants irreversibly, so it requires a confirmation. */
export function createFormSchema(currentEndAge: number) {
  return v.pipe(
    v.object({ ...PracticeUpdateSchema.entries, isLowerAgeConfirmed: v.boolean() }),
    v.forward(
      v.check(
        (values) => values.childAccessEndAge >= currentEndAge || values.isLowerAgeConfirmed,
        failWith('required'),
      ),
      ['isLowerAgeConfirmed'],
    ),
  );
}

export function toFormValues(settings: PracticeSettings) {
  return { ...settings, expectedVersion: settings.version, isLowerAgeConfirmed: false };
}

/** The browser's list omits aliases, and `currentTimeZone` may be one. */
export function listTimeZoneOptions(currentTimeZone: string) {
  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), currentTimeZone]);
  return [...timeZones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
