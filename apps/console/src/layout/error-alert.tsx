import { Alert, Button, Group, Text } from '@mantine/core';
import { describeError } from '../wording/describe-error';

export function ErrorAlert({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  return (
    <Alert color="red">
      <Group>
        <Text size="sm" flex={1}>
          {describeError(error)}
        </Text>
        {onRetry && (
          <Button color="red" variant="outline" onClick={() => onRetry()}>
            Try again
          </Button>
        )}
      </Group>
    </Alert>
  );
}
