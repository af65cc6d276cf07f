import { Alert, Anchor, Button, Card, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ImportResult, RowIssue } from '@portal/domain';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { type Column, DataTable } from '../../ui/data-table';
import { formatCount } from '../../wording/format-count';
import { downloadRejectedRows, type Upload } from './uploads';

const INITIAL_ISSUE_COUNT = 10;
const ISSUE_PAGE_SIZE = 100;

const ISSUE_COLUMNS: Column<RowIssue & { id: string }>[] = [
  { header: 'Row', width: 100, renderCell: ({ row }) => row },
  { header: 'Reason', renderCell: ({ reason }) => reason },
];

interface IssueTableProps {
  title: string;
  issues: RowIssue[];
  action?: ReactNode;
}

function IssueTable({ title, issues, action }: IssueTableProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ISSUE_COUNT);
  if (issues.length === 0) return null;
  const items = issues.slice(0, visibleCount).map((issue, index) => ({ ...issue, id: `${index}` }));
  return (
    <Stack gap="xs">
      <Group justify="space-between">
        <Title order={3}>{title}</Title>
        {action}
      </Group>
      <DataTable label={title} columns={ISSUE_COLUMNS} items={items} />
      {issues.length > visibleCount && (
        <Button
          variant="default"
          mx="auto"
          onClick={() => setVisibleCount(visibleCount + ISSUE_PAGE_SIZE)}
        >
          Show more of {formatCount(issues.length, 'row')}
        </Button>
      )}
    </Stack>
  );
}

interface ImportSummaryProps {
  upload: Upload;
  result: ImportResult;
  isApplied: boolean;
}

export function ImportSummary({ upload, result, isApplied }: ImportSummaryProps) {
  const staff = useStaff();
  const download = useAction({ submit: () => downloadRejectedRows(staff, upload) });
  const { rejected, warnings = [], notableChanges = [], likelyMoves = 0 } = result;
  const counts = [
    { label: isApplied ? 'Added' : 'To add', count: result.created },
    { label: isApplied ? 'Updated' : 'To update', count: result.updated },
    { label: 'Unchanged', count: result.unchanged },
    { label: 'Skipped', count: result.skipped },
    { label: 'Rejected', count: rejected.length, color: rejected.length > 0 ? 'red' : undefined },
  ];
  const downloadButton = (
    <Button
      variant="subtle"
      leftSection={<Download size={18} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      Download rejected rows
    </Button>
  );

  return (
    <>
      <SimpleGrid role="list" aria-label="Row counts" cols={{ base: 2, sm: 5 }} spacing="sm">
        {counts.map(({ label, count, color }) => (
          <Card key={label} role="listitem" padding="sm" radius="md" bg="var(--console-page)">
            <Text size="sm" c="dimmed">
              {label}
            </Text>
            <Text fz={28} fw={700} c={color}>
              {count.toLocaleString('en-US')}
            </Text>
          </Card>
        ))}
      </SimpleGrid>
      {result.skipped > likelyMoves && (
        <Text size="sm" c="dimmed">
          Skipped rows hold nothing to import, such as a free slot or a deceased person without a
          chart.
        </Text>
      )}
      {likelyMoves > 0 && (
        <Alert
          role="note"
          color="yellow"
          title={`${formatCount(likelyMoves, 'visit')} may have moved`}
        >
          Without a visit ID, a new time may be a move or a second visit.{' '}
          {isApplied ? (
            <Anchor component={Link} to="/requests" inherit underline="always">
              Answer under Requests
            </Anchor>
          ) : (
            'After the import, the front desk answers under Requests.'
          )}
        </Alert>
      )}
      <IssueTable title="Changes to check" issues={notableChanges} />
      <IssueTable title="Rejected rows" issues={rejected} action={downloadButton} />
      <IssueTable title="Rows with a warning" issues={warnings} />
    </>
  );
}
