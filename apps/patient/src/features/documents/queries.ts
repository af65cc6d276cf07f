import {
  type ApiClient,
  assertSuccess,
  createApiClient,
  CURSOR_PAGING,
  readOptionalResponse,
  readResponse,
  UnreachableError,
} from '@portal/api-client';
import { createPageSchema, DocumentSchema, MINUTE_MS, PdfFileSchema } from '@portal/domain';
import { infiniteQueryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { useScreenRefresh } from '../../session/use-screen-refresh';

const DOCUMENT_DETAILS_KEY = ['document'];
/** Enough for the largest PDF at 600 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function createDocumentsQuery(api: ApiClient, patientId: string) {
  return infiniteQueryOptions({
    queryKey: ['documents', patientId],
    async queryFn({ pageParam: cursor, client }) {
      const page = await readResponse(
        createPageSchema(DocumentSchema),
        api.GET('/documents', { params: { query: { patientId, cursor } } }),
      );
      // The list holds every field, and a saved detail would outlive its document's retraction.
      client.removeQueries({ queryKey: DOCUMENT_DETAILS_KEY, type: 'inactive' });
      return page;
    },
    ...CURSOR_PAGING,
  });
}

export function useDocuments(patientId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({ ...createDocumentsQuery(api, patientId), ...useScreenRefresh() });
}

/** `data` is the copy in the patient's list until the server answers, and null after a 404. */
export function useDocument(id: string, patientId: string) {
  const { api, queryClient } = useAccount();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [...DOCUMENT_DETAILS_KEY, id],
    queryFn: () =>
      readOptionalResponse(
        DocumentSchema,
        api.GET('/documents/{id}', { params: { path: { id } } }),
      ),
    ...useScreenRefresh(),
  });
  const listedDocument = queryClient
    .getQueryData(createDocumentsQuery(api, patientId).queryKey)
    ?.pages.flatMap((page) => page.items)
    .find((document) => document.id === id);
  return { data: data === undefined ? listedDocument : data, error, isPaused, refetch };
}

/** The bytes are never persisted, and leave the cache when the viewer unmounts. */
export function usePdfBytes(id: string) {
  const { apiUrl } = useServices();
  const { tokenSource } = useAccount();
  return useQuery({
    queryKey: ['pdfBytes', id],
    async queryFn() {
      const api = createApiClient({ baseUrl: apiUrl, tokenSource, timeoutMs: DOWNLOAD_TIMEOUT_MS });
      const buffer = await assertSuccess(
        api.GET('/documents/{id}/file', { params: { path: { id } }, parseAs: 'arrayBuffer' }),
      );
      const bytes = buffer && new Uint8Array(buffer);
      // The API stores only PDFs, so other content comes from a proxy or a captive portal.
      if (!v.is(PdfFileSchema, bytes)) throw new UnreachableError('The response is not a PDF');
      return bytes;
    },
    // Unlike Infinity, this also ignores the invalidation that follows every push.
    staleTime: 'static',
    gcTime: 0,
  });
}
