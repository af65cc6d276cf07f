import { assertSuccess, readResponse } from '@portal/api-client';
import { StaffDocumentSchema } from '@portal/domain';
import { type ChartHandle, ensureChart } from './charts';
import { runAsGuardian } from './clients';
import { type DemoContext, getRelativeInstant } from './context';
import { createPdf } from './create-pdf';
import { type DemoDocument, DOCUMENTS } from './data/documents';

function postDocument(
  { chartId: patientId, staff }: ChartHandle,
  { title, content }: DemoDocument,
) {
  // The key is deterministic, so the API treats a repeated load as a retry.
  const params = { header: { 'idempotency-key': `demo-${title}` } };
  if (content.kind !== 'pdf') {
    return staff.POST('/staff/documents', { params, body: { patientId, title, ...content } });
  }
  const file = createPdf(content.pages);
  return staff.POST('/staff/documents', {
    params,
    body: { patientId, title, file },
    bodySerializer() {
      const form = new FormData();
      form.set('patientId', patientId);
      form.set('title', title);
      form.set('file', new Blob([file]));
      return form;
    },
  });
}

export async function loadDocuments(context: DemoContext): Promise<void> {
  for (const document of DOCUMENTS) {
    const { chart, daysAgo, isUnread } = document;
    const chartHandle = await ensureChart(context, chart);
    const sentAt = getRelativeInstant(context, -daysAgo, '14:30', chart.practice.timeZone);
    await context.runAt(sentAt, async () => {
      const { id } = await readResponse(StaffDocumentSchema, postDocument(chartHandle, document));
      if (isUnread) return;
      await runAsGuardian(context, (guardian) =>
        assertSuccess(guardian.POST('/documents/{id}/read', { params: { path: { id } } })),
      );
    });
  }
}
