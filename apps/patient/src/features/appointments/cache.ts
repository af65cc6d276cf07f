import type { Appointment, AppointmentListQuery, Family, Home, Page } from '@portal/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { FAMILY_QUERY_KEY } from '../family/queries';
import { HOME_SUMMARIES_KEY } from '../home/queries';

export type Period = AppointmentListQuery['period'];
type AppointmentPages = InfiniteData<Page<Appointment>>;

export const ITEM_QUERIES = { queryKey: ['appointment'] };
export const LIST_QUERIES = { queryKey: ['appointments'] };
const HOME_QUERIES = { queryKey: HOME_SUMMARIES_KEY };
export const QUEUE_QUERY = { queryKey: ['queue'] };
/** The key prefixes of the queries that a change to an appointment outdates. */
export const APPOINTMENT_QUERY_KEYS = [
  QUEUE_QUERY.queryKey,
  ITEM_QUERIES.queryKey,
  LIST_QUERIES.queryKey,
  HOME_SUMMARIES_KEY,
  FAMILY_QUERY_KEY,
];

export function getListKey(patientId: string, period: Period) {
  return [...LIST_QUERIES.queryKey, patientId, period];
}

export function getItemKey(appointmentId: string) {
  return [...ITEM_QUERIES.queryKey, appointmentId];
}

/** Returns the newest copy that any list, Home or the family's agenda holds. */
export function findListedAppointment(
  queryClient: QueryClient,
  appointmentId: string,
): Appointment | undefined {
  const inLists = queryClient
    .getQueriesData<AppointmentPages>(LIST_QUERIES)
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
  const onHome = queryClient
    .getQueriesData<Home>(HOME_QUERIES)
    .flatMap(([, home]) => home?.nextAppointment ?? []);
  const inAgenda = queryClient.getQueryData<Family>(FAMILY_QUERY_KEY)?.visits ?? [];
  return [...inLists, ...onHome, ...inAgenda]
    .filter(({ id }) => id === appointmentId)
    .sort((first, second) => second.version - first.version)[0];
}

function prependIfMissing(list: AppointmentPages, added: Appointment): AppointmentPages {
  if (list.pages.some(({ items }) => items.some(({ id }) => id === added.id))) return list;
  const pages = list.pages.map((page, index) =>
    index === 0 ? { ...page, items: [added, ...page.items] } : page,
  );
  return { ...list, pages };
}

/** Replaces every cached copy. The API decides order and membership, so lists also refetch. */
export async function storeAppointment(queryClient: QueryClient, changed: Appointment) {
  const replaceCopy = (cached: Appointment) => (cached.id === changed.id ? changed : cached);

  // A fetch that began before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey: getItemKey(changed.id) });
  queryClient.setQueryData(getItemKey(changed.id), changed);
  queryClient.setQueriesData<AppointmentPages>(
    LIST_QUERIES,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({ ...page, items: page.items.map(replaceCopy) })),
      },
  );
  queryClient.setQueriesData<Home>(HOME_QUERIES, (home) =>
    home?.nextAppointment ? { ...home, nextAppointment: replaceCopy(home.nextAppointment) } : home,
  );
  queryClient.setQueryData<Family>(
    FAMILY_QUERY_KEY,
    (family) => family && { ...family, visits: family.visits.map(replaceCopy) },
  );
  if (changed.status === 'requested') {
    queryClient.setQueryData<AppointmentPages>(
      getListKey(changed.patientId, 'upcoming'),
      (list) => list && prependIfMissing(list, changed),
    );
  }
  void queryClient.invalidateQueries(LIST_QUERIES);
  void queryClient.invalidateQueries(HOME_QUERIES);
  void queryClient.invalidateQueries({ queryKey: FAMILY_QUERY_KEY });
  void queryClient.invalidateQueries(QUEUE_QUERY);
}
