import { Badge } from '@mantine/core';
import { formatCount } from '../../wording/format-count';

export function ChangeCountBadge({ changeCount }: { changeCount: number }) {
  if (changeCount === 0) return <Badge color="green">No changes</Badge>;
  return <Badge color="yellow">{formatCount(changeCount, 'change')}</Badge>;
}
