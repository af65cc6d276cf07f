import { Card, Center, Loader, Text } from '@mantine/core';

export function LoadingState() {
  return (
    <Center role="status" aria-label="Loading" p="xl">
      <Loader />
    </Center>
  );
}

export interface EmptyStateProps {
  title: string;
  /** Says what to do next, or what will appear here. */
  hint: string;
}

export function EmptyState({ title, hint }: EmptyStateProps) {
  return (
    <Card ta="center" py={48}>
      <Text fw={700}>{title}</Text>
      <Text c="dimmed">{hint}</Text>
    </Card>
  );
}
