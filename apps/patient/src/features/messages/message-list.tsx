import type { Thread } from '@portal/domain';
import { useEffect, useMemo, useState } from 'react';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { Button } from '../../ui/button';
import { Column } from '../../ui/stack';
import { LIST_ROW } from '../../ui/theme';
import { MissingHistoryNote } from './missing-history-note';
import { useLoadOlderMessages } from './queries';
import { countUnloadedMessages, findLastUnreadSequence, type TimelineItem } from './timeline';
import { TimelineList } from './timeline-list';
import { useThreadReadMark } from './use-thread-read-mark';

/** The next page loads when fewer loaded messages than this are left above the screen. */
const PRELOAD_ROW_COUNT = 15;

interface MessageListProps {
  thread: Thread;
  timeline: TimelineItem[];
  /** Null when the oldest message is loaded, and for a saved history until its first sync. */
  olderCursor: string | null;
}

/** Loads older pages and sends read marks as the user scrolls through `timeline`. */
export function MessageList({ thread, timeline, olderCursor }: MessageListProps) {
  const { t } = useTranslation();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(Infinity);
  const [lastSeenIndex, setLastSeenIndex] = useState(-1);
  const unloadedCount = countUnloadedMessages(timeline);

  const seenCount = Math.max(lastSeenIndex + 1 - unloadedCount, 0);
  const seenSequence = useMemo(
    () => findLastUnreadSequence(timeline.slice(0, seenCount)),
    [timeline, seenCount],
  );
  useThreadReadMark(thread, seenSequence);

  const { mutate: loadOlderPage, error } = useLoadOlderMessages(thread.id);
  const needsOlderPage = useHasNetwork() && firstVisibleIndex < unloadedCount + PRELOAD_ROW_COUNT;
  const neededCursor = needsOlderPage ? olderCursor : null;
  useEffect(() => {
    if (neededCursor !== null) loadOlderPage(neededCursor);
  }, [neededCursor, loadOlderPage]);

  function renderLoadFailure() {
    if (neededCursor === null) return <MissingHistoryNote />;
    if (!error) return null;
    return (
      <Column style={LIST_ROW}>
        <ErrorNotice error={error} />
        <Button
          variant="secondary"
          label={t('messages.showEarlier')}
          onPress={() => loadOlderPage(neededCursor)}
        />
      </Column>
    );
  }

  const isPlaceholderVisible = unloadedCount > 0 && firstVisibleIndex < unloadedCount;
  return (
    <>
      {isPlaceholderVisible && renderLoadFailure()}
      <TimelineList
        timeline={timeline}
        practice={thread.practice}
        hasOlderCursor={olderCursor !== null}
        onFirstVisibleIndexChange={setFirstVisibleIndex}
        onLastSeenIndexChange={setLastSeenIndex}
      />
    </>
  );
}
