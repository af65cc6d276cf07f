import {
  getGrantNoticeCutoff,
  isRecordOwner,
  type Page,
  type PageQuery,
  type Patient,
} from '@portal/domain';
import { and, eq, ne } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import { isInvalidInviteError } from '../../access/invite-access';
import type { FamilyScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { charts, grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { bind, defineStatement, getOnlyRow } from '../../db/statements';
import { InvalidInputError } from '../../http/api-error';
import type { Services } from '../../services';
import { practiceColumns } from '../practices/practices';
import {
  assertInviteValid,
  createAlreadyLinkedError,
  findInviteHolder,
  redeemInvite,
} from './redeem-invite';

const selectPatientCharts = defineStatement((db) =>
  db
    .select({
      id: grants.patientId,
      firstName: charts.firstName,
      lastName: charts.lastName,
      dateOfBirth: charts.dateOfBirth,
      relationship: grants.relationship,
      endsAt: grants.endsAt,
      practice: practiceColumns,
    })
    .from(grants)
    .innerJoin(charts, eq(charts.id, grants.chartId))
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .where(and(eq(grants.accountId, bind('accountId')), isGrantActive(bind('now'))))
    .orderBy(grants.createdAt, ne(grants.chartId, grants.patientId), grants.id)
    .prepare('select_patient_charts'),
);

/** A patient takes the name and relationship of their oldest grant. */
async function loadPatients(db: Database, { actor, now }: FamilyScope): Promise<Patient[]> {
  const rows = await selectPatientCharts(db).execute({ accountId: actor.id, now });
  const patientsById = new Map<string, Patient>();
  const noticeCutoff = getGrantNoticeCutoff(now);
  for (const { practice, endsAt, ...person } of rows) {
    const patient: Patient = patientsById.get(person.id) ?? {
      ...person,
      practiceIds: [],
      practices: [],
    };
    patient.practiceIds.push(practice.id);
    patient.practices.push(practice);
    if (isRecordOwner({ ...person, timeZone: practice.timeZone }, now)) patient.ownRecord = true;
    if (endsAt !== null && endsAt <= noticeCutoff) {
      patient.endingGrants = [...(patient.endingGrants ?? []), { practiceId: practice.id, endsAt }];
    }
    patientsById.set(person.id, patient);
  }
  return [...patientsById.values()];
}

/** Paged in memory, because a page boundary must not split one patient's charts. */
export async function listPatients(
  db: Database,
  scope: FamilyScope,
  { cursor, limit }: PageQuery,
): Promise<Page<Patient>> {
  const patients = await loadPatients(db, scope);
  const startIndex = cursor ? patients.findIndex((patient) => patient.id === cursor) : 0;
  if (startIndex === -1) throw new InvalidInputError([{ field: 'cursor', code: 'invalid_value' }]);
  return {
    items: patients.slice(startIndex, startIndex + limit),
    nextCursor: patients[startIndex + limit]?.id ?? null,
  };
}

export async function addPatient(
  services: Pick<Services, 'db' | 'guessLimiter' | 'hashInviteCode'>,
  scope: FamilyScope,
  inviteCode: string,
  clientAddress: string,
): Promise<Patient> {
  const { actor, now } = scope;
  const codeHash = services.hashInviteCode(inviteCode);
  try {
    await assertInviteValid(services, { codeHash, guesser: actor.id, clientAddress, now });
    return await services.db.transaction(async (transaction) => {
      const patientId = await redeemInvite(transaction, { accountId: actor.id, codeHash, now });
      const patients = await loadPatients(transaction, scope);
      return getOnlyRow(patients.filter((patient) => patient.id === patientId));
    });
  } catch (error) {
    if (!isInvalidInviteError(error)) throw error;
    // A retry after a lost response should not lead to a request for a new code.
    const holder = await findInviteHolder(services.db, codeHash, now);
    throw holder?.id === actor.id ? createAlreadyLinkedError() : error;
  }
}
