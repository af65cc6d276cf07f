import { Button, CopyButton, Group, Stack, Text, Textarea } from '@mantine/core';
import { closeDialog } from './dialogs';

interface OneTimeSecretProps {
  label: string;
  secret: string;
  instructions: string;
  onDone?: () => void;
}

export function OneTimeSecret({
  label,
  secret,
  instructions,
  onDone = closeDialog,
}: OneTimeSecretProps) {
  return (
    <Stack>
      <Text>{instructions}</Text>
      <Textarea
        label={label}
        description="It is shown only this once."
        value={secret}
        size="md"
        readOnly
        autosize
        autoFocus
        onFocus={(event) => event.currentTarget.select()}
        styles={{
          input: { fontFamily: 'var(--mantine-font-family-monospace)', wordBreak: 'break-all' },
        }}
      />
      <Group justify="flex-end" gap="xs">
        <CopyButton value={secret}>
          {({ copied, copy }) => (
            <Button variant="default" onClick={copy}>
              {copied ? 'Copied' : 'Copy'}
            </Button>
          )}
        </CopyButton>
        <Button onClick={onDone}>Done</Button>
      </Group>
    </Stack>
  );
}
