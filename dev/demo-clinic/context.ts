import { addDays, toInstant, toWallTime } from '@portal/domain';
import type { Database } from '../../apps/api/src/db/database';

export interface DemoContext {
  db: Database;
  /** A private instance of the API, which only the loader calls. */
  apiUrl: string;
  appSecret: string;
  /** The instant to which the relative times in the data refer. */
  now: Date;
  /** Runs `callback` with the API's clock at `instant`, which is how the demo gets a history. */
  runAt: (instant: string, callback: () => Promise<unknown>) => Promise<void>;
}

export function getRelativeDate({ now }: DemoContext, dayOffset: number, timeZone: string): string {
  return addDays(toWallTime(now, timeZone).date, dayOffset);
}

export function getRelativeInstant(
  context: DemoContext,
  dayOffset: number,
  time: string,
  timeZone: string,
): string {
  return toInstant({ date: getRelativeDate(context, dayOffset, timeZone), time }, timeZone);
}
