import { Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { openDialog } from './dialogs';

interface TabHeaderProps {
  description: string;
  actionLabel: string;
  /** Opens in a dialog. */
  form: ReactNode;
}

export function TabHeader({ description, actionLabel, form }: TabHeaderProps) {
  return (
    <Group mb="md">
      <Text c="dimmed" flex={1}>
        {description}
      </Text>
      <Button onClick={() => openDialog(actionLabel, form)}>{actionLabel}</Button>
    </Group>
  );
}
