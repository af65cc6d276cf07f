import { Alert, Button, Group, Text, Textarea } from '@mantine/core';
import { UnreachableError } from '@portal/api-client';
import { MessageBodySchema, toFieldError } from '@portal/domain';
import { type KeyboardEvent, useState } from 'react';
import * as v from 'valibot';
import { ErrorAlert } from '../../layout/error-alert';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { describeFieldError } from '../../wording/describe-field-error';
import { type ReplyContext, useReply } from './use-reply';

export function ReplyForm({ onSend, ...context }: ReplyContext & { onSend: () => void }) {
  const { draft, setBody, sendDraft, isSending, error } = useReply(context);
  const [fieldError, setFieldError] = useState<string>();
  const body = draft?.body ?? '';

  function submitReply(): void {
    const { issues } = v.safeParse(MessageBodySchema, body);
    setFieldError(issues && describeFieldError(toFieldError(issues[0])));
    if (issues) return;
    sendDraft();
    onSend();
  }

  // Neither a held key nor a double click may send again past a refusal that nobody has read.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey) && !event.repeat) submitReply();
  }

  return (
    <>
      {error instanceof UnreachableError ? (
        <Alert color="yellow" py="xs">
          Can’t reach the server. Your reply is kept here. Send it again once you are connected: it
          will not arrive twice.
        </Alert>
      ) : (
        error && <ErrorAlert error={error} />
      )}
      {draft?.hasSentVersion && (
        <Alert color="yellow" py="xs">
          Your reply was delivered before you edited it. The edited text below has not been sent.
        </Alert>
      )}
      <Textarea
        label="Reply"
        autoFocus
        autosize
        minRows={2}
        maxRows={6}
        value={body}
        error={fieldError}
        readOnly={isSending}
        onKeyDown={handleKeyDown}
        onChange={(event) => {
          setBody(event.currentTarget.value);
          setFieldError(undefined);
        }}
      />
      <Group gap="sm">
        <Button loading={isSending} onClick={ignoreRepeatClick(submitReply)}>
          Send
        </Button>
        <Text size="xs" c="dimmed">
          or press Ctrl+Enter
        </Text>
      </Group>
    </>
  );
}
