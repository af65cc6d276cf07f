import { assertSuccess } from '@portal/api-client';
import type { PatientDocument } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../../session/account-context';
import { READ_MARK_RETRIES } from '../../session/read-mark-retries';
import { createHomeQuery } from '../home/queries';
import { useIsScreenLive } from '../messages/use-is-screen-live';
import { createDocumentsQuery } from './queries';

/** Staff see the mark, so a document whose content did not display stays unread. */
export function useDocumentReadMark(document: PatientDocument, isDisplayed = true): void {
  const { id, patientId, readAt } = document;
  const { api, queryClient } = useAccount();
  const needsMark = useIsScreenLive() && isDisplayed && readAt === null;
  const { mutate: sendReadMark } = useMutation({
    mutationFn: () => assertSuccess(api.POST('/documents/{id}/read', { params: { path: { id } } })),
    ...READ_MARK_RETRIES,
    onSuccess() {
      void queryClient.invalidateQueries({
        queryKey: createDocumentsQuery(api, patientId).queryKey,
      });
      void queryClient.invalidateQueries({ queryKey: createHomeQuery(api, patientId).queryKey });
    },
  });

  useEffect(() => {
    if (needsMark) sendReadMark();
  }, [needsMark, sendReadMark]);
}
