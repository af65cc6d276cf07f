import { assertSuccess } from '@portal/api-client';
import type { PatientDocument } from '@portal/domain';
import { useAccount } from '../../session/account-context';
import { useReadMark } from '../../session/use-read-mark';
import { createHomeQuery } from '../home/queries';
import { createDocumentsQuery } from './queries';

/** Staff see the mark, so a document whose content did not display stays unread. */
export function useDocumentReadMark(document: PatientDocument, isDisplayed = true): void {
  const { id, patientId, readAt } = document;
  const { api, queryClient } = useAccount();
  useReadMark({
    mark: isDisplayed && readAt === null ? id : undefined,
    sendMark: (documentId) =>
      assertSuccess(api.POST('/documents/{id}/read', { params: { path: { id: documentId } } })),
    onSuccess() {
      void queryClient.invalidateQueries({
        queryKey: createDocumentsQuery(api, patientId).queryKey,
      });
      void queryClient.invalidateQueries({ queryKey: createHomeQuery(api, patientId).queryKey });
    },
  });
}
