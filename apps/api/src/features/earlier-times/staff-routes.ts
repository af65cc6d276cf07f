import { createPageSchema, FreedSlotSchema, PageQuerySchema } from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { offerSlot, withdrawSlotOffers } from './slot-offers';
import { listFreedSlots } from './staff-queries';

export const staffEarlierTimeRoutes = [
  defineRoute({
    method: 'GET',
    path: '/staff/freed-slots',
    summary: 'List the freed slots that a waitlisted visit could take, earliest first',
    access: requireStaff(),
    query: PageQuerySchema,
    response: createPageSchema(FreedSlotSchema),
    handle: ({ db }, { scope, query }) => listFreedSlots(db, scope, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/freed-slots/{id}/offer',
    summary: 'Offer a freed slot to the waitlisted visits that could take it',
    description: 'A visit that already holds an open offer of this slot is not notified again.',
    access: requireStaff(),
    params: IdParamsSchema,
    handle: (services, { scope, params }) => offerSlot(services, scope, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/staff/freed-slots/{id}/withdraw',
    summary: "Withdraw a freed slot's open offers",
    access: requireStaff(),
    params: IdParamsSchema,
    handle: (services, { scope, params }) => withdrawSlotOffers(services, scope, params.id),
  }),
];
