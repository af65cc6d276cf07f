import { useSessionStorage } from '@mantine/hooks';
import { useCallback } from 'react';
import * as v from 'valibot';
import { useStaff } from './staff-context';
import { parseStoredValue, STORAGE_PREFIX } from './storage';

const KEY_PREFIX = `${STORAGE_PREFIX}draft.`;

function getOwnerPrefix(staffId: string): string {
  return `${KEY_PREFIX}${staffId}.`;
}

/** A draft belongs to one staff member, and outlasts a session that expires or times out. */
export function useDraft<Draft>(name: string, schema: v.GenericSchema<unknown, Draft>) {
  const parseDraft = useCallback(
    (storedValue: string | undefined) => parseStoredValue(schema, storedValue),
    [schema],
  );
  return useSessionStorage<Draft | undefined>({
    key: getOwnerPrefix(useStaff().profile.id) + name,
    deserialize: parseDraft,
    getInitialValueInEffect: false,
  });
}

export function discardOtherOwnersDrafts(staffId: string): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(KEY_PREFIX) && !key.startsWith(getOwnerPrefix(staffId))) {
      sessionStorage.removeItem(key);
    }
  }
}
