import { Card, Center, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

/** A page without the sidebar. */
export function CenteredPage({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Center component="main" mih="100dvh" p="md">
      <Card w={440} padding="xl">
        <Stack>
          <Title>{title}</Title>
          {children}
        </Stack>
      </Card>
    </Center>
  );
}
