import { Box, Card, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

function focusHeading(heading: HTMLHeadingElement | null): void {
  heading?.focus();
}

interface StepCardProps {
  title: string;
  caption: string;
  children: ReactNode;
}

/** Takes the focus, because the button that led here has unmounted with the previous step. */
export function StepCard({ title, caption, children }: StepCardProps) {
  return (
    <Card>
      <Stack>
        <Box>
          <Title order={2} ref={focusHeading} tabIndex={-1} style={{ outline: 'none' }}>
            {title}
          </Title>
          <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
            {caption}
          </Text>
        </Box>
        {children}
      </Stack>
    </Card>
  );
}
