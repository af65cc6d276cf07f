import { Readable } from 'node:stream';
import { DATA_EXPORT_MEDIA_TYPE } from '@portal/domain';
import * as v from 'valibot';
import { requirePatient } from '../../access/patient-access';
import { defineRoute, PatientIdSchema } from '../../http/route';
import { exportPatient } from './export-patient';

export const patientDataExportRoutes = [
  defineRoute({
    method: 'GET',
    path: '/data-export',
    summary: 'Download what this account may see of a patient, as a FHIR R4 Bundle',
    description: 'The body is streamed. It is complete only if it ends with a line feed.',
    access: requirePatient('query'),
    query: PatientIdSchema,
    response: v.instance(Readable),
    responseMediaType: DATA_EXPORT_MEDIA_TYPE,
    handle: (services, { scope }) => exportPatient(services, scope),
  }),
];
