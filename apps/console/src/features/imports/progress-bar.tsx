import { Progress, Stack, Text } from '@mantine/core';
import type { ImportProgress } from '@portal/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { formatCount } from '../../wording/format-count';

const STAGE_LABELS = { reading: 'Reading', matching: 'Checking', saving: 'Saving' };

/** Shows the progress that `useLiveUpdates` receives for `progressId`. */
export function ProgressBar({ progressId }: { progressId: string }) {
  const { data: progress } = useQuery<ImportProgress>({
    queryKey: ['importProgress', progressId],
    queryFn: skipToken,
  });
  return (
    <Stack gap={6}>
      <Text role="status" size="sm">
        {progress
          ? `${STAGE_LABELS[progress.stage]} ${formatCount(progress.rowCount, 'row')}…`
          : 'Sending the file…'}
      </Text>
      <Progress
        aria-label="Import progress"
        aria-hidden={!progress}
        size="lg"
        animated={!progress}
        value={progress?.percent ?? 100}
      />
    </Stack>
  );
}
