import { Anchor, Stack, Text } from '@mantine/core';
import type { StaffDocument } from '@portal/domain';
import { DownloadButton } from '../../layout/download-button';
import { downloadPdf } from './queries';

export function DocumentContent({
  document: { id, kind, body, url },
}: {
  document: StaffDocument;
}) {
  return (
    <Stack>
      {body && <Text style={{ whiteSpace: 'pre-wrap' }}>{body}</Text>}
      {url && (
        <Anchor href={url} target="_blank" rel="noreferrer">
          {url}
        </Anchor>
      )}
      {kind === 'pdf' && (
        <DownloadButton label="Download PDF" downloadFile={(session) => downloadPdf(session, id)} />
      )}
    </Stack>
  );
}
