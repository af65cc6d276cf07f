import { Card, Radio, Stack, Textarea, TextInput } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import {
  addDays,
  addMilliseconds,
  getStartOfDay,
  NewBroadcastSchema,
  PlainDateSchema,
  SECOND_MS,
  SEVERITIES,
} from '@portal/domain';
import * as v from 'valibot';
import { DiscardPrompt } from '../../forms/discard-prompt';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { BroadcastPreview } from './broadcast-preview';
import { SEVERITY_DISPLAY } from './severity';

const DraftSchema = v.object({
  ...v.omit(NewBroadcastSchema, ['expiresAt']).entries,
  lastDay: v.nullable(PlainDateSchema),
});

function getEndOfDay(date: string, timeZone: string): string {
  return addMilliseconds(getStartOfDay(addDays(date, 1), timeZone), -SECOND_MS);
}

export function BroadcastForm({ onClose }: { onClose: () => void }) {
  const { today, timeZone } = useDateFormatter();
  const form = useSchemaForm({
    schema: DraftSchema,
    initialValues: { title: '', body: '', severity: 'info', lastDay: null },
    submit: ({ lastDay, ...content }) =>
      Promise.resolve({ ...content, expiresAt: lastDay && getEndOfDay(lastDay, timeZone) }),
    onSuccess: (broadcast) =>
      openDialog(
        'Send this broadcast?',
        <BroadcastPreview broadcast={broadcast} onSent={onClose} />,
        'lg',
      ),
  });

  return (
    <Card maw={720}>
      {form.isDirty() && <DiscardPrompt />}
      <Form form={form} submitLabel="Preview" cancelLabel="Discard" onCancel={onClose}>
        <TextInput label="Title" autoFocus {...form.getInputProps('title')} />
        <Textarea
          label="Message"
          description="Every patient receives the same text, so name no one."
          autosize
          minRows={5}
          maxRows={14}
          {...form.getInputProps('body')}
        />
        <Radio.Group label="Severity" {...form.getInputProps('severity')}>
          <Stack gap="xs" mt="xs">
            {SEVERITIES.map((severity) => {
              const { label, hint } = SEVERITY_DISPLAY[severity];
              return <Radio key={severity} value={severity} label={label} description={hint} />;
            })}
          </Stack>
        </Radio.Group>
        <DatePickerInput
          label="Last day (optional)"
          placeholder="No end date"
          w={260}
          minDate={today}
          defaultDate={today}
          clearable
          clearButtonProps={{ 'aria-label': 'Clear the last day' }}
          {...form.getInputProps('lastDay')}
        />
      </Form>
    </Card>
  );
}
