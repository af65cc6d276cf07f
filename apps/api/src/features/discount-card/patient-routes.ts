import { DiscountCardSchema } from '@portal/domain';
import { requirePatient } from '../../access/patient-access';
import { defineRoute, PatientIdSchema } from '../../http/route';
import { getDiscountCard } from './cards';

export const patientDiscountCardRoutes = [
  defineRoute({
    method: 'GET',
    path: '/discount-card/{patientId}',
    summary: "Get a patient's newest discount card",
    description: 'Answers 404 when no card has been issued.',
    access: requirePatient('params'),
    params: PatientIdSchema,
    response: DiscountCardSchema,
    handle: ({ db }, { scope }) => getDiscountCard(db, scope),
  }),
];
