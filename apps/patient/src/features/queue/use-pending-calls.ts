import { getCallKey, hasRecentCall, MINUTE_MS, type QueueVisit } from '@portal/domain';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Vibration } from 'react-native';
import * as v from 'valibot';
import { useAccount } from '../../session/account-context';
import { useNow } from '../../session/use-now';
import { useIsContentVisible } from '../../ui/content-visibility';

const ENTRY_NAME = 'shown-calls';
const MAX_STORED_KEYS = 50;
const CallKeysSchema = v.array(v.string());
/** Alternating pauses and vibrations. iOS uses only the pauses, with a fixed vibration length. */
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/**
 * Returns the recent calls that were neither dismissed nor shown before this start of the app.
 * The phone vibrates once for each, when it first becomes visible.
 */
export function usePendingCalls(visits: QueueVisit[]) {
  const { storage } = useAccount();
  const now = useNow(MINUTE_MS);
  const isContentVisible = useIsContentVisible();
  // Undefined until the stored keys are read.
  const [handledKeys, setHandledKeys] = useState<string[]>();
  const signaledKeys = useRef(new Set<string>());

  useEffect(() => {
    storage.read(ENTRY_NAME, CallKeysSchema).then(
      (storedKeys = []) => setHandledKeys(storedKeys),
      () => setHandledKeys([]),
    );
  }, [storage]);

  const calls = visits.filter(
    (visit) => handledKeys && hasRecentCall(visit, now) && !handledKeys.includes(getCallKey(visit)),
  );
  const callKeys = calls.map(getCallKey);
  const shownKeys = [...(handledKeys ?? []), ...callKeys];

  useEffect(() => {
    if (!isContentVisible || callKeys.every((key) => signaledKeys.current.has(key))) return;
    for (const key of callKeys) signaledKeys.current.add(key);
    Keyboard.dismiss();
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    // After a failed write, the call shows once more if the app restarts while it is recent.
    storage.write(ENTRY_NAME, shownKeys.slice(-MAX_STORED_KEYS)).catch(() => undefined);
  });

  return { calls, dismissCalls: () => setHandledKeys(shownKeys) };
}
