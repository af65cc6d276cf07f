import { addMilliseconds } from '@portal/domain';

/** A Monday, 9:00 AM in New York. */
export const START_TIME = '2027-02-01T14:00:00.000Z';

/** A clock that stands still until a test moves it. */
export function createTestClock() {
  let currentTime = START_TIME;
  return {
    now: () => new Date(currentTime),
    /** Returns the ISO 8601 instant `offsetMs` from now. */
    getInstant: (offsetMs = 0) => addMilliseconds(currentTime, offsetMs),
    setTime(instant) {
      currentTime = instant;
    },
    /** For a test that shares its database with a process on the system clock. */
    setToSystemTime() {
      currentTime = new Date().toISOString();
    },
    advanceBy(offsetMs) {
      currentTime = addMilliseconds(currentTime, offsetMs);
    },
  };
}
