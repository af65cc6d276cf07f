import {
  DiscountCardChangeSchema,
  DiscountCardRemovalSchema,
  DiscountCardSchema,
} from '@portal/domain';
import { staffChartInPath } from '../../access/staff-access';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { getDiscountCard, issueDiscountCard, removeDiscountCard } from './cards';

const chartCard = {
  path: '/staff/patients/{id}/discount-card',
  access: staffChartInPath,
  params: IdParamsSchema,
};

export const staffDiscountCardRoutes = [
  defineRoute({
    ...chartCard,
    method: 'GET',
    summary: 'Get the discount card that the practice issued to a patient',
    response: DiscountCardSchema,
    handle: ({ db }, { scope }) => getDiscountCard(db, scope),
  }),
  defineRoute({
    ...chartCard,
    method: 'PUT',
    summary: "Issue or replace a patient's discount card",
    description:
      'Every field is a string, so that leading zeros are kept. A BIN has 6 or 8 digits. `expectedIssuedAt` refuses to replace any other card, and `null` expects none.',
    body: DiscountCardChangeSchema,
    response: DiscountCardSchema,
    handle: ({ db }, { scope, body }) => issueDiscountCard(db, scope, body),
  }),
  defineRoute({
    ...chartCard,
    method: 'DELETE',
    summary: "Remove a patient's discount card",
    query: DiscountCardRemovalSchema,
    handle: ({ db }, { scope, query }) => removeDiscountCard(db, scope, query.expectedIssuedAt),
  }),
];
