import {
  AppointmentSchema,
  BroadcastSchema,
  createPageSchema,
  DemographicsSchema,
  DiscountCardSchema,
  DocumentSchema,
  FamilySchema,
  HomeSchema,
  MessageSchema,
  NotificationPrefsSchema,
  PatientSchema,
  ProviderSchema,
  ThreadSchema,
} from '@portal/domain';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';
import type { CachePolicy } from '../../storage/cache-store';
import { UNFILTERED_SEARCH } from '../providers/filters';

/** `startup` entries are restored before the first screen renders. */
export const PRIORITIES = { patientList: 4, startup: 3, list: 2, detail: 1 };
const { patientList, startup, list, detail } = PRIORITIES;

function createFirstPageSchema(itemSchema: v.GenericSchema) {
  return v.pipe(
    v.object({ pages: v.tuple([createPageSchema(itemSchema)]) }),
    // JSON turns the first page's undefined cursor into null.
    v.transform(({ pages }) => ({ pages, pageParams: [undefined] })),
  );
}

/** By the first element of the query key. A query that is not listed is never saved. */
const POLICIES = new Map<unknown, CachePolicy>([
  ['patients', { priority: patientList, schema: v.array(PatientSchema) }],

  ['home', { priority: startup, schema: HomeSchema }],
  ['family', { priority: startup, schema: FamilySchema }],
  ['appointments', { priority: startup, schema: createFirstPageSchema(AppointmentSchema) }],
  ['threads', { priority: startup, schema: v.array(ThreadSchema) }],
  ['discount-card', { priority: startup, schema: v.nullable(DiscountCardSchema) }],
  ['prefetch', { priority: startup, schema: v.number() }],

  ['thread', { priority: list, schema: ThreadSchema }],
  ['messages', { priority: list, schema: createPageSchema(MessageSchema) }],
  ['alerts', { priority: list, schema: createFirstPageSchema(BroadcastSchema) }],
  ['documents', { priority: list, schema: createFirstPageSchema(DocumentSchema) }],
  ['providerSearch', { priority: list, schema: createFirstPageSchema(ProviderSchema) }],
  ['notification-prefs', { priority: list, schema: NotificationPrefsSchema }],

  ['appointment', { priority: detail, schema: AppointmentSchema }],
  ['alert', { priority: detail, schema: v.nullable(BroadcastSchema) }],
  ['document', { priority: detail, schema: v.nullable(DocumentSchema) }],
  ['demographics', { priority: detail, schema: DemographicsSchema }],
  ['practiceProviders', { priority: detail, schema: v.array(ProviderSchema) }],
]);

export function findCachePolicy([root, ...parameters]: QueryKey): CachePolicy | undefined {
  // The key becomes the entry's unencrypted name, which must not hold search text.
  const isFilteredSearch =
    root === 'providerSearch' && hashKey(parameters) !== hashKey([UNFILTERED_SEARCH]);
  return isFilteredSearch ? undefined : POLICIES.get(root);
}
