import { Card, Radio, Stack, Textarea, TextInput } from '@mantine/core';
import {
  addDays,
  addMilliseconds,
  getStartOfDay,
  NewBroadcastSchema,
  PlainDateSchema,
  SECOND_MS,
  SEVERITIES,
} from '@portal/domain';
import { useEffect } from 'react';
import * as v from 'valibot';
import { DiscardPrompt } from '../../forms/discard-prompt';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { DateField } from '../../ui/date-field';
import { openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import type { BroadcastDraft } from './broadcast-draft';
import { BroadcastPreview } from './broadcast-preview';
import { SEVERITY_DISPLAY } from './severity';

const DraftSchema = v.object({
  ...v.omit(NewBroadcastSchema, ['expiresAt']).entries,
  lastDay: v.nullable(PlainDateSchema),
});

function getEndOfDay(date: string, timeZone: string): string {
  return addMilliseconds(getStartOfDay(addDays(date, 1), timeZone), -SECOND_MS);
}

interface BroadcastFormProps {
  draft: BroadcastDraft;
  onChange: (draft: BroadcastDraft) => void;
  onClose: () => void;
}

export function BroadcastForm({ draft, onChange, onClose }: BroadcastFormProps) {
  const { today, timeZone } = useDateFormatter();
  const form = useSchemaForm({
    schema: DraftSchema,
    initialValues: draft,
    submit: ({ lastDay, ...content }) =>
      Promise.resolve({ ...content, expiresAt: lastDay && getEndOfDay(lastDay, timeZone) }),
    onSuccess: (broadcast) =>
      openDialog(
        'Send this broadcast?',
        <BroadcastPreview broadcast={broadcast} onSent={onClose} />,
        'lg',
      ),
  });
  useEffect(() => onChange(form.values), [onChange, form.values]);
  const hasText = draft.title !== '' || draft.body !== '';

  return (
    <Card maw={720}>
      {hasText && <DiscardPrompt onDiscard={onClose} />}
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
        <DateField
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
