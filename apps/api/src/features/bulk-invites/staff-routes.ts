import {
  BulkInviteFilterSchema,
  BulkInviteSummarySchema,
  InviteBatchSchema,
  MAX_BULK_INVITES,
} from '@portal/domain';
import { requireStaff } from '../../access/staff-access';
import { defineRoute } from '../../http/route';
import { summarizeCandidates } from './candidates';
import { issueInviteBatch, revokeCandidateInvites } from './invite-batches';

const bulkInvites = { path: '/staff/bulk-invites', access: requireStaff(['manager']) };

export const staffBulkInviteRoutes = [
  defineRoute({
    ...bulkInvites,
    method: 'GET',
    summary: 'Count the patients who have a coming visit and no account',
    query: BulkInviteFilterSchema,
    response: BulkInviteSummarySchema,
    handle: ({ db }, { scope, query }) => summarizeCandidates(db, scope, query),
  }),
  defineRoute({
    ...bulkInvites,
    method: 'POST',
    summary: 'Issue invite codes to the patients who have a coming visit and no account',
    description: `Issues at most ${MAX_BULK_INVITES}, soonest visit first. A patient who holds a valid code gets no other.`,
    body: BulkInviteFilterSchema,
    response: InviteBatchSchema,
    handle: (services, { scope, body }) => issueInviteBatch(services, scope, body),
  }),
  defineRoute({
    ...bulkInvites,
    method: 'DELETE',
    summary: 'Invalidate the unused codes of the patients who have a coming visit and no account',
    query: BulkInviteFilterSchema,
    handle: ({ db }, { scope, query }) => revokeCandidateInvites(db, scope, query),
  }),
];
