import { type Practice, toWallTime } from '@portal/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateFormatter } from '../../locales/date-formatter';
import { Column } from '../../ui/stack';
import { Heading } from '../../ui/text';
import { LIST_ROW, radius, spacing, useColors } from '../../ui/theme';
import { DeliveredMessage } from './delivered-message';
import { getItemInstant, isDelivered, type TimelineItem } from './timeline';
import { UnsentMessage } from './unsent-message';

export function getRowId({ id }: TimelineItem): string {
  return `message-${id}`;
}

interface MessageRowProps {
  item: TimelineItem;
  /** The row has a day heading unless this instant is on the day of `item`. */
  previousInstant: string | undefined;
  practice: Practice;
  formatter: DateFormatter;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { item, previousInstant, practice, formatter } = props;
  const { timeZone } = practice;
  const instant = getItemInstant(item);
  const time = formatter.formatInstant('zonedTime', instant, timeZone);
  const previousDate = previousInstant && toWallTime(previousInstant, timeZone).date;
  return (
    <Column id={getRowId(item)} style={styles.row}>
      {previousDate !== toWallTime(instant, timeZone).date && (
        <Heading variant="small" color="muted" style={styles.day}>
          {formatter.formatDay(instant, timeZone)}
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

export function PlaceholderRow() {
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.placeholder, { backgroundColor: useColors().mutedTint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: LIST_ROW,
  placeholder: { width: '70%', height: 120, borderRadius: radius.card },
  day: { marginTop: spacing.xs, textAlign: 'center' },
});
