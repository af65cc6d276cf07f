import { atom, type createStore } from 'jotai';
import * as v from 'valibot';
import type { AccountStorage } from '../storage/account-storage';

const ENTRY_NAME = 'selected-patient';

/** The user's choice. When it is null or no longer linked, the first patient is selected. */
export const selectedPatientIdAtom = atom<string | null>(null);

/** Loads the last choice, and stores every later one. */
export async function restoreSelectedPatient(
  atomStore: ReturnType<typeof createStore>,
  storage: AccountStorage,
): Promise<void> {
  atomStore.set(selectedPatientIdAtom, (await storage.read(ENTRY_NAME, v.string())) ?? null);
  atomStore.sub(selectedPatientIdAtom, () => {
    // A failed write only means that the next start selects another patient.
    storage.write(ENTRY_NAME, atomStore.get(selectedPatientIdAtom)).catch(() => undefined);
  });
}
