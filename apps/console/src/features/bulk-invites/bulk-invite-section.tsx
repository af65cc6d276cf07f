import { Box, Button, Card, Group, NativeSelect, Stack, Text, Title } from '@mantine/core';
import { readResponse } from '@portal/api-client';
import { addDays, type InviteBatch, InviteBatchSchema, MAX_BULK_INVITES } from '@portal/domain';
import { useState } from 'react';
import { QueryContent } from '../../layout/query-content';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { showErrorToast } from '../../ui/toasts';
import { formatCount } from '../../wording/format-count';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { ExcludedPatients } from './excluded-patients';
import { IssuedSlips } from './issued-slips';
import { BULK_INVITE_QUERY_KEY, useBulkInviteSummary } from './queries';

/** Each value is the number of days from today to the last date. */
const PERIOD_OPTIONS = [
  { value: '', label: 'All coming visits' },
  { value: '0', label: 'Visits today' },
  { value: '1', label: 'Visits today and tomorrow' },
  { value: '6', label: 'Visits in the next 7 days' },
  { value: '13', label: 'Visits in the next 14 days' },
];

export function BulkInviteSection() {
  const { api } = useStaff();
  const { today } = useDateFormatter();
  const [period, setPeriod] = useState('');
  const [batch, setBatch] = useState<InviteBatch>();
  const filter = { lastDate: period === '' ? undefined : addDays(today, Number(period)) };
  const query = useBulkInviteSummary(filter);
  const issuing = useAction({
    submit: () =>
      readResponse(InviteBatchSchema, api.POST('/staff/bulk-invites', { body: filter })),
    invalidates: [BULK_INVITE_QUERY_KEY],
    onSuccess(issuedBatch) {
      if (issuedBatch.slips.length > 0) setBatch(issuedBatch);
      else showErrorToast('These patients were invited in the meantime, so nothing was issued.');
    },
  });

  return (
    <Card component="section" aria-label="Invite slips">
      <Stack gap="sm">
        <Group justify="space-between">
          <Box>
            <Title order={2}>Invite slips</Title>
            <Text size="sm" c="dimmed">
              For everyone with a coming visit and no account. A code works for 14 days.
            </Text>
          </Box>
          <NativeSelect
            aria-label="Visits"
            data={PERIOD_OPTIONS}
            value={period}
            onChange={(event) => setPeriod(event.currentTarget.value)}
          />
        </Group>
        <QueryContent query={query}>
          {(summary) => (
            <>
              {summary.eligibleCount === 0 ? (
                <Text fw={700}>No slips to print</Text>
              ) : (
                <Group justify="space-between" gap="xs">
                  <Text fw={700}>{formatCount(summary.eligibleCount, 'patient')} to invite</Text>
                  <Button
                    loading={issuing.isPending}
                    onClick={ignoreRepeatClick(() => issuing.mutate())}
                  >
                    Issue {formatCount(Math.min(summary.eligibleCount, MAX_BULK_INVITES), 'invite')}
                  </Button>
                </Group>
              )}
              <ExcludedPatients summary={summary} filter={filter} />
            </>
          )}
        </QueryContent>
      </Stack>
      {batch && <IssuedSlips batch={batch} onClose={() => setBatch(undefined)} />}
    </Card>
  );
}
