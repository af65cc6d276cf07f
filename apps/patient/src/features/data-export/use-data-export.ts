import { createApiClient } from '@portal/api-client';
import { HOUR_MS } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../session/account-context';
import { useServices } from '../../session/services-context';
import { useIsContentVisible } from '../../ui/content-visibility';
import { fetchExport } from './fetch-export';

const EXPORT_TIMEOUT_MS = HOUR_MS;
const MEGABYTE = 1_000_000;

/** A file name shows in download lists, so it names no patient. Few apps accept FHIR's own type. */
const EXPORT_FILE = { name: 'health-record.json', mediaType: 'application/json' };

export function useDataExport(patientId: string) {
  const { apiUrl, fileSaver } = useServices();
  const { tokenSource } = useAccount();
  const isVisible = useIsContentVisible();
  const [megabyteCount, setMegabyteCount] = useState(0);
  // Set while an export runs. State would update too late for a second tap in the same frame.
  const controllerRef = useRef<AbortController>(undefined);

  const { mutate, status, error } = useMutation({
    // On a 403, `watchAccess` reads `patientId` from these variables.
    async mutationFn(variables: { patientId: string; signal: AbortSignal }) {
      const api = createApiClient({ baseUrl: apiUrl, tokenSource, timeoutMs: EXPORT_TIMEOUT_MS });
      const chunks = await fetchExport(api, variables.patientId, {
        signal: variables.signal,
        onProgress: (byteCount) => setMegabyteCount(Math.floor(byteCount / MEGABYTE)),
      });
      await fileSaver.saveFile({ ...EXPORT_FILE, chunks });
    },
    onSettled() {
      controllerRef.current = undefined;
      setMegabyteCount(0);
    },
  });

  // The file must never be offered over another screen or the app lock, or after sign-out.
  useEffect(() => () => controllerRef.current?.abort(), [isVisible]);
  useEffect(() => () => fileSaver.removeTemporaryFiles?.(), [fileSaver]);

  function startExport(): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutate({ patientId, signal: controllerRef.current.signal });
  }

  const stopExport = () => controllerRef.current?.abort();
  return { startExport, stopExport, status, error, megabyteCount };
}
