import { type Thread, toWallTime } from '@portal/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorNotice } from '../../layout/error-notice';
import type { DateFormatter } from '../../locales/date-formatter';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Button } from '../../ui/button';
import { Column } from '../../ui/stack';
import { Heading } from '../../ui/text';
import { CONTENT_COLUMN, spacing } from '../../ui/theme';
import { DeliveredMessage } from './delivered-message';
import { useLoadOlderMessages } from './queries';
import { findLastUnreadSequence, getItemInstant, isDelivered, type TimelineItem } from './timeline';
import { UnsentMessage } from './unsent-message';
import { useReadMark } from './use-read-mark';

/** The list follows new messages only while it is within a quarter of its height of the end. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

function getRowId({ id }: TimelineItem): string {
  return `message-${id}`;
}

interface MessageRowProps {
  item: TimelineItem;
  practice: Thread['practice'];
  isFirstOfDay: boolean;
  formatter: DateFormatter;
}

const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { item, practice, isFirstOfDay, formatter } = props;
  const instant = getItemInstant(item);
  const time = formatter.formatInstant('zonedTime', instant, practice.timeZone);
  return (
    <Column id={getRowId(item)} style={styles.row}>
      {isFirstOfDay && (
        <Heading variant="small" color="muted" style={styles.day}>
          {formatter.formatDay(instant, practice.timeZone)}
        </Heading>
      )}
      {isDelivered(item) ? (
        <DeliveredMessage message={item} practice={practice} time={time} />
      ) : (
        <UnsentMessage entry={item} />
      )}
    </Column>
  );
});

interface MessageListProps {
  thread: Thread;
  timeline: TimelineItem[];
  /** Null when the oldest message is loaded. */
  olderCursor: string | null;
}

export function MessageList({ thread, timeline, olderCursor }: MessageListProps) {
  const { t } = useTranslation();
  const { practice } = thread;
  const formatter = useDateFormatter();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const olderPage = useLoadOlderMessages(thread.id);

  const [lastVisibleIndex, setLastVisibleIndex] = useState(-1);
  useReadMark(thread, findLastUnreadSequence(timeline.slice(0, lastVisibleIndex + 1)));

  // The user's own new message scrolls into view from any position.
  const lastItem = timeline.at(-1);
  const lastPendingId = lastItem?.state === 'pending' ? lastItem.id : undefined;
  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastPendingId]);

  function loadOlderPage(): void {
    if (olderCursor !== null && !olderPage.isPending) olderPage.mutate(olderCursor);
  }

  const getDate = (item: TimelineItem) => toWallTime(getItemInstant(item), practice.timeZone).date;

  function renderRow({ item, index }: ListRenderItemInfo<TimelineItem>) {
    const previous = timeline[index - 1];
    const isFirstOfDay = previous ? getDate(previous) !== getDate(item) : olderCursor === null;
    return (
      <MessageRow
        item={item}
        practice={practice}
        isFirstOfDay={isFirstOfDay}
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
      renderItem={renderRow}
      ListHeaderComponent={olderCursor === null ? null : olderPageControls}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={loadOlderPage}
      onStartReachedThreshold={1}
      onViewableItemsChanged={({ viewableItems }) => {
        setLastVisibleIndex(viewableItems.at(-1)?.index ?? -1);
      }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      // Recycled rows are out of order in the DOM, which a browser's screen reader would follow.
      aria-owns={timeline.map(getRowId).join(' ')}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...CONTENT_COLUMN, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  day: { marginTop: spacing.xs, textAlign: 'center' },
});
