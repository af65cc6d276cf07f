import { Button } from '@mantine/core';
import { type Chart, getFullName } from '@portal/domain';
import { PagedContent } from '../../layout/paged-content';
import { openDialog } from '../../ui/dialogs';
import { PatientSection } from '../patients/patient-section';
import { DocumentForm } from './document-form';
import { DocumentTable } from './document-table';
import { useDocuments } from './queries';

export function DocumentsSection({ chart }: { chart: Chart }) {
  const query = useDocuments(chart.id);
  const openSendDialog = () =>
    openDialog(`Send a document to ${getFullName(chart)}`, <DocumentForm patientId={chart.id} />);
  return (
    <PatientSection
      title="Documents"
      actions={
        <Button variant="outline" onClick={openSendDialog}>
          Send a document
        </Button>
      }
    >
      <PagedContent
        query={query}
        empty={{
          title: 'No documents yet',
          hint: 'Send a PDF, link or note to the patient’s app.',
        }}
      >
        {(documents) => <DocumentTable documents={documents} />}
      </PagedContent>
    </PatientSection>
  );
}
