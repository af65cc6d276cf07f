import { Anchor, Badge, Button, Text } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { StaffDocument } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { DocumentContent } from './document-content';
import { KIND_LABELS } from './kind-labels';
import { DOCUMENT_QUERY_KEY } from './queries';

function TitleButton({ document }: { document: StaffDocument }) {
  const showDocument = () =>
    openDialog(document.title, <DocumentContent document={document} />, 'lg');
  return (
    <Anchor
      component="button"
      size="sm"
      fw={600}
      ta="left"
      style={{ overflowWrap: 'anywhere' }}
      onClick={showDocument}
    >
      {document.title}
    </Anchor>
  );
}

function RetractButton({ document: { id, title, readAt } }: { document: StaffDocument }) {
  const { api } = useStaff();
  const confirmRetraction = () =>
    openConfirmDialog('Retract this document?', {
      message: `“${title}” will leave the patient’s app.${readAt ? ' It has already been opened.' : ''}`,
      confirmLabel: 'Retract document',
      submit: () =>
        assertSuccess(api.POST('/staff/documents/{id}/retract', { params: { path: { id } } })),
      invalidates: [DOCUMENT_QUERY_KEY],
      successMessage: 'Document retracted',
    });
  return (
    <Button
      variant="subtle"
      color="red"
      aria-label={`Retract ${title}`}
      onClick={confirmRetraction}
    >
      Retract
    </Button>
  );
}

export function DocumentTable({ documents }: { documents: StaffDocument[] }) {
  const { formatDate, formatDateTime } = useDateFormatter();
  const columns: Column<StaffDocument>[] = [
    {
      header: 'Document',
      renderCell: (document) => (
        <>
          <TitleButton document={document} />
          <Text size="sm" c="dimmed">
            {KIND_LABELS[document.kind]} · {formatDateTime(document.sentAt)}
          </Text>
        </>
      ),
    },
    {
      header: 'Status',
      width: 180,
      renderCell: ({ readAt }) =>
        readAt ? (
          <Badge color="green">Read {formatDate(readAt)}</Badge>
        ) : (
          <Badge color="gray">Not read</Badge>
        ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 124,
      renderCell: (document) =>
        document.retractedAt ? (
          <Badge color="gray">Retracted</Badge>
        ) : (
          <RetractButton document={document} />
        ),
    },
  ];
  return <DataTable label="Sent documents" columns={columns} items={documents} />;
}
