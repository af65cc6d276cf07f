import { assertSuccess, readResponse } from '@portal/api-client';
import { PracticeReportSchema, type ReportQuery } from '@portal/domain';
import { useQuery } from '@tanstack/react-query';
import { createFileClient, saveFile } from '../../session/files';
import type { StaffSession } from '../../session/session-manager';
import { useStaff } from '../../session/staff-context';

export function useReport(query: ReportQuery) {
  const { api } = useStaff();
  return useQuery({
    queryKey: ['report', query],
    queryFn: () =>
      readResponse(PracticeReportSchema, api.GET('/staff/reports', { params: { query } })),
    // A report is costly to compute, and its figures change slowly.
    refetchOnWindowFocus: false,
  });
}

export async function downloadReport(session: StaffSession, query: ReportQuery): Promise<void> {
  const file = await assertSuccess(
    createFileClient(session).GET('/staff/reports/export', { params: { query }, parseAs: 'blob' }),
  );
  if (file) saveFile(file, `report-${query.from}-to-${query.to}.csv`);
}
