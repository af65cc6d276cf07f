import type { Thread } from '@portal/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorNotice } from '../../layout/error-notice';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Button } from '../../ui/button';
import { Column } from '../../ui/stack';
import { LIST_ROW } from '../../ui/theme';
import { getRowId, MessageRow } from './message-row';
import { useLoadOlderMessages } from './queries';
import { findLastUnreadSequence, getItemInstant, isDelivered, type TimelineItem } from './timeline';
import { useThreadReadMark } from './use-thread-read-mark';

/** The list follows new messages only while it is within a quarter of its height of the end. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  thread: Thread;
  timeline: TimelineItem[];
  /** Null when the oldest message is loaded. */
  olderCursor: string | null;
}

interface RecyclingListProps extends MessageListProps {
  onLastVisibleIndexChange: (index: number) => void;
}

const RecyclingList = memo(function RecyclingList(props: RecyclingListProps) {
  const { thread, timeline, olderCursor, onLastVisibleIndexChange } = props;
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const olderPage = useLoadOlderMessages(thread.id);

  // The user's own new message scrolls into view from any position.
  const lastItem = timeline.at(-1);
  const lastPendingId = lastItem?.state === 'pending' ? lastItem.id : undefined;
  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  function loadOlderPage(): void {
    if (olderCursor !== null && !olderPage.isPending) olderPage.mutate(olderCursor);
  }

  function renderRow({ item, index }: ListRenderItemInfo<TimelineItem>) {
    // The day of the oldest loaded message may have begun on an earlier page.
    const previous = timeline[index - 1] ?? (olderCursor === null ? undefined : item);
    return (
      <MessageRow
        item={item}
        previousInstant={previous && getItemInstant(previous)}
        practice={thread.practice}
        formatter={formatter}
      />
    );
  }

  const olderPageControls = (
    <Column style={styles.row}>
      <ErrorNotice error={olderPage.error} />
      <Button
        variant="plain"
        label={t('messages.showEarlier')}
        isBusy={olderPage.isPending}
        onPress={loadOlderPage}
      />
    </Column>
  );

  return (
    <FlashList
      ref={listRef}
      data={timeline}
      keyExtractor={({ id }) => id}
      getItemType={(item) => (isDelivered(item) ? item.sender : 'unsent')}
      renderItem={renderRow}
      ListHeaderComponent={olderCursor === null ? null : olderPageControls}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadOlderPage}
      onStartReachedThreshold={1}
      onViewableItemsChanged={({ viewableItems }) => {
        onLastVisibleIndexChange(viewableItems.at(-1)?.index ?? -1);
      }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // Recycled rows are out of order in the DOM, which a browser's screen reader would follow.
      aria-owns={timeline.map(getRowId).join(' ')}
    />
  );
});

/** Holds the scroll position's state, so that scrolling does not render `RecyclingList` again. */
export function MessageList(props: MessageListProps) {
  const { thread, timeline } = props;
  const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
  useThreadReadMark(thread, findLastUnreadSequence(timeline.slice(0, lastVisibleIndex + 1)));
  return <RecyclingList {...props} onLastVisibleIndexChange={setLastVisibleIndex} />;
}

const styles = StyleSheet.create({
  row: LIST_ROW,
});
