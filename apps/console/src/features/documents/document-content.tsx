import { Anchor, Button, Stack, Text } from '@mantine/core';
import type { StaffDocument } from '@portal/domain';
import { Download } from 'lucide-react';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { downloadPdf } from './queries';

export function DocumentContent({
  document: { id, kind, body, url },
}: {
  document: StaffDocument;
}) {
  const staff = useStaff();
  const download = useAction({ submit: () => downloadPdf(staff, id) });
  return (
    <Stack>
      {body && <Text style={{ whiteSpace: 'pre-wrap' }}>{body}</Text>}
      {url && (
        <Anchor href={url} target="_blank" rel="noreferrer">
          {url}
        </Anchor>
      )}
      {kind === 'pdf' && (
        <Button
          variant="outline"
          mr="auto"
          leftSection={<Download size={18} />}
          loading={download.isPending}
          onClick={() => download.mutate()}
        >
          Download PDF
        </Button>
      )}
    </Stack>
  );
}
