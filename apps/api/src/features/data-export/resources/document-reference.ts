import type { Attachment, DocumentReference } from '@medplum/fhirtypes';
import type { PatientDocument } from '@portal/domain';
import { buildIdentity, buildReference } from '../references';
import type { Identified } from '../serialize-bundle';

/** Has one attachment each for the document's PDF, link and note. */
export function buildDocumentReference(
  chartId: string,
  { id, practiceId, title, url, body, sentAt }: PatientDocument,
  pdf?: Pick<Attachment, 'data' | 'size'>,
): Identified<DocumentReference> {
  const attachments: Attachment[] = [];
  if (pdf) attachments.push({ contentType: 'application/pdf', ...pdf });
  if (url) attachments.push({ url });
  if (body) {
    const data = Buffer.from(body).toString('base64');
    attachments.push({ contentType: 'text/plain; charset=utf-8', data });
  }
  return {
    ...buildIdentity('DocumentReference', id),
    status: 'current',
    subject: buildReference('Patient', chartId),
    date: sentAt,
    author: [buildReference('Organization', practiceId)],
    description: title,
    content: attachments.map((attachment) => ({ attachment: { title, ...attachment } })),
  };
}
