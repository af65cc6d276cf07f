import { splitPlainDate } from '@portal/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useTranslation } from '../../../locales/language-context';
import { useDateFormatter } from '../../../locales/use-date-formatter';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_STYLE,
  radius,
  spacing,
} from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { getMonthStart, listMonthWeeks, listWeekDates, toUtcNoon } from './month-grid';

/** Reaches next year's annual checkup. */
const MAX_MONTHS_AHEAD = 13;
/** Seven columns cannot wrap, and two digits fit a column up to this scale. */
const MAX_FONT_SCALE = 1.8;

interface MonthCalendarProps {
  minDate: string;
  initialDate: string;
  selectedDate: string | undefined;
  onSelect: (date: string) => void;
}

/** Works on plain dates, so that the device's time zone never shifts a day. */
export function MonthCalendar({
  minDate,
  initialDate,
  selectedDate,
  onSelect,
}: MonthCalendarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInstant } = useDateFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const monthLabel = formatInstant('monthWithYear', toUtcNoon(monthStart), 'UTC');
  useAnnouncement(monthLabel);

  function renderDay(date: string) {
    const isSelected = date === selectedDate;
    const isPast = date < minDate;
    const isEmphasized = !isPast && getMonthStart(date) === monthStart;
    const unselectedColor = isEmphasized ? 'text' : 'muted';
    return (
      <Pressable
        key={date}
        role="radio"
        aria-label={formatInstant('day', toUtcNoon(date), 'UTC')}
        aria-checked={isSelected}
        disabled={isPast}
        onPress={() => onSelect(date)}
        style={({ pressed }) => [
          styles.day,
          isSelected && styles.selected,
          isPast && styles.past,
          pressed && PRESSED_STYLE,
        ]}
      >
        <Text
          variant={isEmphasized ? 'label' : 'body'}
          color={isSelected ? 'onFill' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {splitPlainDate(date).day}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          spokenLabel={t('appointmentForm.previousMonth')}
          isDisabled={monthStart <= minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Text variant="label" aria-live="polite" style={styles.caption}>
          {monthLabel}
        </Text>
        <IconButton
          icon={ChevronRight}
          spokenLabel={t('appointmentForm.nextMonth')}
          isDisabled={monthStart >= getMonthStart(minDate, MAX_MONTHS_AHEAD)}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekDates(monthStart).map((date) => (
          <Text key={date} variant="small" color="muted" style={styles.caption}>
            {formatInstant('weekdayInitial', toUtcNoon(date), 'UTC')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthLabel}>
        {listMonthWeeks(monthStart).map((dates) => (
          <View key={dates[0]} style={styles.row}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Extends into the dialog's padding, to give each day a full touch target.
  calendar: { marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.xs },
  caption: { flex: 1, textAlign: 'center' },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
  past: { opacity: 0.35 },
}));
