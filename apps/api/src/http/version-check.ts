import type { VersionCheck } from '@portal/domain';
import { ApiError } from './api-error';

/** `row` must be locked, or another change could commit after the check. */
export function assertVersion(row: { version: number }, { expectedVersion }: VersionCheck): void {
  if (row.version !== expectedVersion) {
    throw new ApiError('version_conflict', `expectedVersion is stale; version is ${row.version}.`);
  }
}
