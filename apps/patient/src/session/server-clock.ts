import { createServerClock, type ServerClock } from '@portal/api-client';
import * as v from 'valibot';
import type { AccountStorage } from '../storage/account-storage';

const ENTRY_NAME = 'clock-offset';

/** Starts from the last stored offset, so that the correction also applies offline. */
export async function loadServerClock(storage: AccountStorage): Promise<ServerClock> {
  const storedOffsetMs = (await storage.read(ENTRY_NAME, v.number())) ?? 0;
  return createServerClock(storedOffsetMs, (offsetMs) => {
    // After a failed write, the first response of the next start corrects the clock.
    storage.write(ENTRY_NAME, offsetMs).catch(() => undefined);
  });
}
