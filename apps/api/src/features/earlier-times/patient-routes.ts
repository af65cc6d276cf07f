import { AppointmentSchema, EarlierTimesSchema, WaitlistChoiceSchema } from '@portal/domain';
import { requirePatientItem } from '../../access/patient-access';
import { earlierOffers } from '../../db/schema/earlier-times';
import { defineRoute, IdParamsSchema } from '../../http/route';
import { ownAppointment } from '../appointments/patient-routes';
import { acceptOffer, declineOffer } from './answer-offer';
import { getEarlierTimes } from './queries';
import { setWaitlistChoice } from './waitlist';

const ownOffer = { access: requirePatientItem(earlierOffers), params: IdParamsSchema };

export const patientEarlierTimeRoutes = [
  defineRoute({
    ...ownAppointment,
    method: 'GET',
    path: '/appointments/{id}/earlier-times',
    summary: "Get a visit's waitlist choice and its offers of earlier times",
    response: EarlierTimesSchema,
    handle: ({ db }, { scope, params }) => getEarlierTimes(db, scope, params.id),
  }),
  defineRoute({
    ...ownAppointment,
    method: 'PUT',
    path: '/appointments/{id}/earlier-times',
    summary: 'Join or leave the waitlist for earlier times',
    body: WaitlistChoiceSchema,
    response: EarlierTimesSchema,
    handle: (services, { scope, params, body }) =>
      setWaitlistChoice(services, scope, params.id, body.isWaiting),
  }),
  defineRoute({
    ...ownOffer,
    method: 'POST',
    path: '/earlier-offers/{id}/accept',
    summary: 'Move a visit to the offered time',
    description: 'A repeat succeeds. After 409 `offer_unavailable`, the visit is unchanged.',
    response: AppointmentSchema,
    handle: (services, { scope, params }) => acceptOffer(services, scope, params.id),
  }),
  defineRoute({
    ...ownOffer,
    method: 'POST',
    path: '/earlier-offers/{id}/decline',
    summary: 'Decline an open offer, or dismiss one that has ended',
    handle: (services, { scope, params }) => declineOffer(services, scope, params.id),
  }),
];
