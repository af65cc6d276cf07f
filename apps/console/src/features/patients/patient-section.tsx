import { Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PatientSectionProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function PatientSection({ title, actions, children }: PatientSectionProps) {
  return (
    <Stack component="section" aria-label={title} gap="xs">
      <Group justify="space-between" gap="xs" mih={36}>
        <Title order={2}>{title}</Title>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
