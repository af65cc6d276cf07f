import { createDayPartWindow, MAX_PREFERRED_WINDOWS } from '@portal/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { useTranslation } from '../../../locales/language-context';
import { useDateFormatter } from '../../../locales/use-date-formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DoubleTapGuard } from '../../../ui/double-tap-guard';
import { IconButton } from '../../../ui/icon-button';
import { Column } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { FieldError } from '../../../ui/text-field';
import { radius, spacing } from '../../../ui/theme';
import type { RequestValues, WindowChoice } from './form-values';
import { WindowDialog } from './window-dialog';

function getChoiceKey({ date, dayPart }: WindowChoice): string {
  return `${date} ${dayPart}`;
}

interface ChoiceRowProps {
  choice: WindowChoice;
  timeZone: string;
  onRemove: () => void;
}

function ChoiceRow({ choice, timeZone, onRemove }: ChoiceRowProps) {
  const { t } = useTranslation();
  const { formatDay, formatInstant } = useDateFormatter();
  const { from, to } = createDayPartWindow(choice.date, choice.dayPart, timeZone);
  const day = formatDay(from, timeZone);
  const dayPart = t(`appointmentForm.dayParts.${choice.dayPart}`);
  return (
    <Card style={styles.row}>
      <Column gap="xs" fills>
        <Text variant="label">{day}</Text>
        <Text variant="small" color="muted">
          {t('appointmentForm.dayPartHours', {
            dayPart,
            from: formatInstant('time', from, timeZone),
            to: formatInstant('zonedTime', to, timeZone),
          })}
        </Text>
      </Column>
      <IconButton
        icon={X}
        spokenLabel={t('appointmentForm.removeTime', { day, dayPart })}
        onPress={onRemove}
      />
    </Card>
  );
}

interface WindowsFieldProps {
  control: Control<RequestValues>;
  timeZone: string;
}

export function WindowsField({ control, timeZone }: WindowsFieldProps) {
  const { t } = useTranslation();
  const { field, formState } = useController({ control, name: 'preferredWindows', exact: false });
  const { value: choices, onChange } = field;
  const errors = formState.errors.preferredWindows;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isFull = choices.length >= MAX_PREFERRED_WINDOWS;

  const listOtherChoices = (excluded: WindowChoice) =>
    choices.filter((choice) => getChoiceKey(choice) !== getChoiceKey(excluded));

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function addChoice(choice: WindowChoice): void {
    onChange([...listOtherChoices(choice), choice]);
    setIsDialogOpen(false);
  }

  return (
    <>
      <Column gap="sm">
        <Column gap="xs">
          <Text variant="label">{t('appointmentForm.preferredTimes')}</Text>
          <Text variant="small" color="muted">
            {t(
              isFull ? 'appointmentForm.preferredTimesFull' : 'appointmentForm.preferredTimesHint',
              {
                limit: MAX_PREFERRED_WINDOWS,
              },
            )}
          </Text>
        </Column>
        {choices.map((choice, index) => (
          <Fragment key={getChoiceKey(choice)}>
            <ChoiceRow
              choice={choice}
              timeZone={timeZone}
              onRemove={() => onChange(listOtherChoices(choice))}
            />
            {errors?.[index] && <FieldError message={t('appointmentForm.timePassed')} />}
          </Fragment>
        ))}
        {!isFull && (
          <Button
            variant="secondary"
            icon={CalendarPlus}
            label={t('appointmentForm.addTime')}
            onPress={openDialog}
          />
        )}
      </Column>
      {isDialogOpen ? (
        <WindowDialog
          timeZone={timeZone}
          previousDate={choices.at(-1)?.date}
          onChoose={addChoice}
          onClose={() => setIsDialogOpen(false)}
        />
      ) : (
        // Covers the whole form, whose submit button lies under the dialog's buttons.
        <DoubleTapGuard />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
});
