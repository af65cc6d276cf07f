import { Card, Stack, Text } from '@mantine/core';

/** Lists values by label. An empty value reads "None". */
export function FactCard({ facts }: { facts: Record<string, string> }) {
  return (
    <Card padding="md">
      <Stack component="dl" gap="xs" m={0}>
        {Object.entries(facts).map(([label, value]) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text component="dd" size="sm" style={{ whiteSpace: 'pre-line' }}>
              {value || 'None'}
            </Text>
          </div>
        ))}
      </Stack>
    </Card>
  );
}
