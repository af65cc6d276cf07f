import { MINUTE_MS, SECOND_MS } from '@portal/domain';

export const INACTIVITY_TIMEOUT_MINUTES = 15;
const WARNING_DURATION_MS = 2 * MINUTE_MS;
/** Scrolling sends an event in every frame, and a storage write blocks the page. */
const MIN_WRITE_INTERVAL_MS = SECOND_MS;
// A screen reader or dictation sends only `click` or `input`.
const ACTIVITY_EVENTS = ['click', 'input', 'keydown', 'pointerdown', 'pointermove', 'wheel'];

/** Times out a browser session that has had no user input. */
export interface InactivityTimer {
  /** Starts a full period. Call this at sign-in, never for a restored session. */
  reset: () => void;
  /** Check this before restoring a stored session. */
  hasTimedOut: () => boolean;
  /** Watches for input until the timeout or `stop`. */
  start: (onTimeout: () => void) => void;
  stop: () => void;
  isWarningDue: () => boolean;
  /** Answers the warning. It has no effect after the timeout. */
  extend: () => void;
  /** `listener` runs whenever `isWarningDue` may have changed. */
  subscribe: (listener: () => void) => () => void;
}

/**
 * Compares the wall clock with the time of the last input, which it keeps in sessionStorage under
 * `storageKey`. A plain timeout would pause during sleep and start over on a reload.
 */
export function createInactivityTimer(browserWindow: Window, storageKey: string): InactivityTimer {
  const storage = browserWindow.sessionStorage;
  const listeners = new Set<() => void>();
  let watchController: AbortController | undefined;

  // The absolute value keeps a clock that was set far back from extending the session.
  const getIdleMs = () => Math.abs(Date.now() - Number(storage.getItem(storageKey)));
  const getRemainingMs = () => INACTIVITY_TIMEOUT_MINUTES * MINUTE_MS - getIdleMs();
  const hasTimedOut = () => getRemainingMs() <= 0;
  const isWarningDue = () => getRemainingMs() <= WARNING_DURATION_MS;
  const reset = () => storage.setItem(storageKey, String(Date.now()));
  const stop = () => watchController?.abort();

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  function start(onTimeout: () => void): void {
    function checkDeadline(): void {
      if (hasTimedOut()) {
        stop();
        onTimeout();
      } else {
        notifyListeners();
      }
    }

    // Otherwise the first input after sleep would revive the session, and moving the pointer
    // would close the warning before its button is reached.
    function handleActivity(): void {
      if (isWarningDue()) checkDeadline();
      else if (getIdleMs() >= MIN_WRITE_INTERVAL_MS) reset();
    }

    stop();
    watchController = new AbortController();
    const options = { capture: true, passive: true, signal: watchController.signal };
    for (const type of ACTIVITY_EVENTS)
      browserWindow.addEventListener(type, handleActivity, options);
    browserWindow.addEventListener('visibilitychange', checkDeadline, options);
    const interval = setInterval(checkDeadline, SECOND_MS);
    options.signal.addEventListener('abort', () => clearInterval(interval));
  }

  return {
    reset,
    hasTimedOut,
    start,
    stop,
    isWarningDue,
    extend() {
      if (hasTimedOut()) return;
      reset();
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
