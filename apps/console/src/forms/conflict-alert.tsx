import { Alert, Button, Group, Text } from '@mantine/core';

interface ConflictAlertProps {
  message: string;
  /** Absent when the form's action no longer applies. */
  onRefresh?: () => void;
}

export function ConflictAlert({ message, onRefresh }: ConflictAlertProps) {
  return (
    <Alert color="yellow">
      <Group>
        <Text size="sm" flex={1}>
          <b>{message}</b> Your change is not saved.
        </Text>
        {onRefresh && (
          <Button color="yellow" variant="outline" onClick={onRefresh}>
            Show the latest
          </Button>
        )}
      </Group>
    </Alert>
  );
}
