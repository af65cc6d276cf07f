import { Badge } from '@mantine/core';

export function ChangeCountBadge({ changeCount }: { changeCount: number }) {
  if (changeCount === 0) return <Badge color="green">No changes</Badge>;
  return <Badge color="yellow">{changeCount === 1 ? '1 change' : `${changeCount} changes`}</Badge>;
}
