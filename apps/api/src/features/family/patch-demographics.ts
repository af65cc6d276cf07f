import {
  createPatchedDemographicsSchema,
  type Demographics,
  type DemographicsPatch,
} from '@portal/domain';
import type { ChartScope } from '../../access/scopes';
import type { Services } from '../../services';
import { getDemographics } from '../preregistration/demographics';
import { correctDemographics } from '../preregistration/submit';

export async function patchDemographics(
  services: Pick<Services, 'db' | 'live'>,
  scope: ChartScope,
  patch: DemographicsPatch,
): Promise<Demographics> {
  // This read needs no lock: a write that follows it fails the check of `expectedVersion`.
  const stored = await getDemographics(services.db, scope);
  const { address = stored.address, insurance, expectedVersion } = patch;
  const update = { ...stored, ...insurance, address, expectedVersion };
  return correctDemographics(services, scope, update, (country) =>
    createPatchedDemographicsSchema(country, patch),
  );
}
