import type { Practice } from '@portal/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { getRowId, MessageRow, PlaceholderRow } from './message-row';
import { countUnloadedMessages, getItemInstant, isDelivered, type TimelineItem } from './timeline';

/** The list follows new messages only while it is within a quarter of its height of the end. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};
/** FlashList's default on a phone. In a browser it would render twice as far ahead. */
const DRAW_DISTANCE = 250;

/** Null stands for an older message that is not loaded. */
type Row = TimelineItem | null;

/** A delivered message keeps the key of its placeholder, so that the scroll position holds. */
function getRowKey(row: Row, index: number): string {
  return row && !isDelivered(row) ? row.id : String(index);
}

interface TimelineListProps {
  timeline: TimelineItem[];
  practice: Practice;
  hasOlderCursor: boolean;
  onFirstVisibleIndexChange: (index: number) => void;
  /** Reports only rows that stayed on screen long enough to be seen. */
  onLastSeenIndexChange: (index: number) => void;
}

/**
 * Has a row for every message of the thread, loaded or not, so that an older page changes no index.
 * Prepending would make FlashList render and measure all of its rows twice.
 */
export const TimelineList = memo(function TimelineList(props: TimelineListProps) {
  const { timeline, practice, hasOlderCursor, onFirstVisibleIndexChange, onLastSeenIndexChange } =
    props;
  const formatter = useDateFormatter();
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(
    () => new Array<Row>(countUnloadedMessages(timeline)).fill(null).concat(timeline),
    [timeline],
  );

  // The user's own new message scrolls into view from any position.
  const lastItem = timeline.at(-1);
  const lastPendingId = lastItem?.state === 'pending' ? lastItem.id : undefined;
  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  function renderRow({ item, index }: ListRenderItemInfo<Row>) {
    if (!item) return <PlaceholderRow />;
    // The day of the oldest loaded message may begin on the page that loads next.
    const previous = rows[index - 1] ?? (hasOlderCursor ? item : undefined);
    return (
      <MessageRow
        item={item}
        previousInstant={previous && getItemInstant(previous)}
        practice={practice}
        formatter={formatter}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onScroll={() =>
        onFirstVisibleIndexChange(listRef.current?.getFirstVisibleIndex() ?? Infinity)
      }
      onViewableItemsChanged={({ viewableItems }) => {
        onLastSeenIndexChange(viewableItems.at(-1)?.index ?? -1);
      }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // Recycled rows are out of order in the DOM, which a browser's screen reader would follow.
      aria-owns={timeline.map(getRowId).join(' ')}
    />
  );
});
