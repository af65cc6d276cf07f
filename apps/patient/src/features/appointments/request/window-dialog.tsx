import {
  addDays,
  createDayPartWindow,
  DAY_PARTS,
  type DayPart,
  hasWindowPassed,
  MINUTE_MS,
  toWallTime,
} from '@portal/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../locales/language-context';
import { useDateFormatter } from '../../../locales/use-date-formatter';
import { useNow } from '../../../session/use-now';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Row } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import type { WindowChoice } from './form-values';
import { MonthCalendar } from './month-calendar';
import { toUtcNoon } from './month-grid';

interface WindowDialogProps {
  timeZone: string;
  /** The calendar opens on this date's month, since alternatives tend to be close together. */
  previousDate: string | undefined;
  onChoose: (choice: WindowChoice) => void;
  onClose: () => void;
}

export function WindowDialog({ timeZone, previousDate, onChoose, onClose }: WindowDialogProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const now = useNow(MINUTE_MS);
  const [selectedDate, setSelectedDate] = useState<string>();

  const listRemainingDayParts = (date: string): readonly DayPart[] =>
    DAY_PARTS.filter(
      (dayPart) => !hasWindowPassed(createDayPartWindow(date, dayPart, timeZone), now),
    );
  const today = toWallTime(now, timeZone).date;
  const minDate = listRemainingDayParts(today).length > 0 ? today : addDays(today, 1);
  const dayParts = selectedDate ? listRemainingDayParts(selectedDate) : DAY_PARTS;

  return (
    <Dialog title={t('appointmentForm.addTime')} onDismiss={onClose}>
      <MonthCalendar
        minDate={minDate}
        initialDate={previousDate && previousDate > minDate ? previousDate : minDate}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      <Text variant="label">
        {selectedDate
          ? formatInstant('day', toUtcNoon(selectedDate), 'UTC')
          : t('appointmentForm.chooseDay')}
      </Text>
      <Row gap="sm" style={styles.dayParts}>
        {dayParts.map((dayPart) => (
          <Button
            key={dayPart}
            variant="secondary"
            label={t(`appointmentForm.dayParts.${dayPart}`)}
            isDisabled={!selectedDate}
            onPress={() => {
              if (selectedDate) onChoose({ date: selectedDate, dayPart });
            }}
            style={styles.dayPart}
          />
        ))}
      </Row>
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dayParts: { flexWrap: 'wrap' },
  dayPart: { flexGrow: 1, minWidth: '48%' },
});
