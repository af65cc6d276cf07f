import { SECOND_MS } from '@portal/domain';

/** The Date header has whole seconds and arrives late, so a smaller change is noise. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

/** The server's clock decides every time window, so clients correct the device's by it. */
export interface ServerClock {
  now(): Date;
  recordResponse(response: Response): void;
}

export function createServerClock(
  initialOffsetMs = 0,
  onOffsetChange?: (offsetMs: number) => void,
): ServerClock {
  let offsetMs = initialOffsetMs;
  return {
    now: () => new Date(Date.now() + offsetMs),
    recordResponse({ headers }) {
      const measuredOffsetMs = Date.parse(headers.get('date') ?? '') - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
        offsetMs = measuredOffsetMs;
        onOffsetChange?.(offsetMs);
      }
    },
  };
}
