import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createInactivityTimer } from '../src/inactivity-timer';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startTimer() {
  const entries = new Map();
  const browserWindow = Object.assign(new EventTarget(), {
    sessionStorage: {
      getItem: (key) => entries.get(key) ?? null,
      setItem: (key, value) => entries.set(key, value),
    },
  });
  const onTimeout = vi.fn();
  const timer = createInactivityTimer(browserWindow, 'key');
  timer.reset();
  timer.start(onTimeout);
  const pressKey = () => browserWindow.dispatchEvent(new Event('keydown'));
  return { browserWindow, timer, onTimeout, pressKey };
}

test('the warning is due after 13 minutes', () => {
  const { timer } = startTimer();
  vi.advanceTimersByTime(13 * MINUTE_MS - SECOND_MS);
  expect(timer.isWarningDue()).toBe(false);
  vi.advanceTimersByTime(SECOND_MS);
  expect(timer.isWarningDue()).toBe(true);
});

test('the timeout fires once, 15 minutes after the last input', () => {
  const { onTimeout, pressKey } = startTimer();
  vi.advanceTimersByTime(10 * MINUTE_MS);
  pressKey();
  vi.advanceTimersByTime(15 * MINUTE_MS - SECOND_MS);
  expect(onTimeout).not.toHaveBeenCalled();
  vi.advanceTimersByTime(3 * SECOND_MS);
  expect(onTimeout).toHaveBeenCalledOnce();
});

test('only extend ends the warning', () => {
  const { timer, pressKey } = startTimer();
  vi.advanceTimersByTime(14 * MINUTE_MS);
  pressKey();
  expect(timer.isWarningDue()).toBe(true);
  timer.extend();
  expect(timer.isWarningDue()).toBe(false);
});

test.for([
  ['sleep', HOUR_MS],
  ['the clock is set back', -HOUR_MS],
])('the first input after %s ends the session', ([, offsetMs]) => {
  const { onTimeout, pressKey } = startTimer();
  vi.setSystemTime(Date.now() + offsetMs);
  pressKey();
  expect(onTimeout).toHaveBeenCalledOnce();
});

test('extend cannot undo a timeout', () => {
  const { timer } = startTimer();
  vi.setSystemTime(Date.now() + HOUR_MS);
  timer.extend();
  expect(timer.hasTimedOut()).toBe(true);
});

test('a reload keeps the deadline', () => {
  const { browserWindow } = startTimer();
  vi.setSystemTime(Date.now() + 14 * MINUTE_MS);
  const reloadedTimer = createInactivityTimer(browserWindow, 'key');
  expect([reloadedTimer.isWarningDue(), reloadedTimer.hasTimedOut()]).toEqual([true, false]);
});

test('a stopped timer does not fire', () => {
  const { timer, onTimeout } = startTimer();
  timer.stop();
  vi.advanceTimersByTime(HOUR_MS);
  expect(onTimeout).not.toHaveBeenCalled();
});
