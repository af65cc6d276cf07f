import type { VersionCheck } from '@portal/domain';
import { ApiError } from './api-error';

/** Lock `row` first, or make the update conditional on its `version`. */
export function assertVersion(row: { version: number }, { expectedVersion }: VersionCheck): void {
  if (row.version !== expectedVersion) {
    throw new ApiError('version_conflict', `expectedVersion is stale; version is ${row.version}.`);
  }
}
