import { readResponse } from '@portal/api-client';
import {
  type DemographicsPatch,
  DemographicsSchema,
  type Patient,
  type Practice,
  type SharedDetails,
} from '@portal/domain';
import type { Account } from '../../../session/account';
import {
  createDemographicsQuery,
  refetchDemographics,
  storeDemographics,
} from '../../preregistration/queries';
import type { Choice } from './form-values';

export interface ChartResult {
  patient: Patient;
  practice: Practice;
  error?: unknown;
}

async function patchChart(
  { api, queryClient }: Account,
  { patient, practice }: ChartResult,
  sections: Omit<DemographicsPatch, 'expectedVersion'>,
): Promise<ChartResult> {
  const chartKey = { patientId: patient.id, practiceId: practice.id };
  try {
    // The cached copy is the one on screen, so the API refuses to replace anything unseen.
    const { version } = await queryClient.query({
      ...createDemographicsQuery(api, chartKey),
      staleTime: 'static',
      networkMode: 'always',
    });
    const request = api.PATCH('/demographics/{patientId}', {
      params: { path: { patientId: patient.id }, query: { practiceId: practice.id } },
      body: { ...sections, expectedVersion: version },
    });
    await storeDemographics(queryClient, await readResponse(DemographicsSchema, request));
    return { patient, practice };
  } catch (error) {
    void refetchDemographics(queryClient, chartKey);
    return { patient, practice, error };
  }
}

/** Applies the chosen sections of `details` to the patient's chart at each practice. */
export function applyDetails(
  account: Account,
  patient: Patient,
  { address, insurance }: SharedDetails,
  choice: Choice,
): Promise<ChartResult[]> {
  const { memberId } = choice;
  const sections = {
    address: choice.address ? address : undefined,
    insurance: choice.insurance && insurance ? { ...insurance, memberId } : undefined,
  };
  return Promise.all(
    patient.practices.map((practice) => patchChart(account, { patient, practice }, sections)),
  );
}
