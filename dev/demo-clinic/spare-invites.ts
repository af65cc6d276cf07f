import { DAY_MS } from '@portal/domain';
import { isInviteRedeemable } from '../../apps/api/src/access/invite-access';
import { createKeyedHasher } from '../../apps/api/src/access/secrets';
import { invites } from '../../apps/api/src/db/schema/patients';
import { practices } from '../../apps/api/src/db/schema/practices';
import { type ChartHandle, ensureChart, hasGrant, issueInviteCode } from './charts';
import type { DemoContext } from './context';
import type { DemoChart } from './data/family';
import { RIVERSIDE } from './data/practices';
import { SPARE_PATIENTS } from './data/spare-patients';
import { findRecord, saveRecord } from './records';

const SPARE_INVITE_COUNT = 3;
const MIN_VALIDITY_MS = 7 * DAY_MS;
const FIRST_RECORD_NUMBER = 3001;

export interface SpareInvite {
  patientName: string;
  code: string;
}

function* generateSpareCharts(): Generator<DemoChart, never> {
  let recordNumber = FIRST_RECORD_NUMBER;
  for (;;) {
    for (const patient of SPARE_PATIENTS) {
      yield { ...patient, practice: RIVERSIDE, recordNumber: `R-${recordNumber++}` };
    }
  }
}

/** Reads the database, because the API cannot test a code without redeeming it. */
async function isCodeFresh({ db, appSecret, now }: DemoContext, code: string): Promise<boolean> {
  const codeHash = createKeyedHasher(appSecret, 'invite-code')(code);
  const matches = await db
    .select({ id: invites.id })
    .from(invites)
    .innerJoin(practices, isInviteRedeemable(codeHash, new Date(now.getTime() + MIN_VALIDITY_MS)));
  return matches.length > 0;
}

async function ensureFreshCode(context: DemoContext, handle: ChartHandle): Promise<string> {
  const recordKey = `invite-code:${handle.chartId}`;
  const storedCode = await findRecord(context.db, recordKey);
  if (storedCode && (await isCodeFresh(context, storedCode))) return storedCode;
  const code = await issueInviteCode(handle);
  await saveRecord(context.db, recordKey, code);
  return code;
}

/** Returns valid codes for charts that no account holds. */
export async function refreshSpareInvites(context: DemoContext): Promise<SpareInvite[]> {
  const charts = generateSpareCharts();
  const spareInvites: SpareInvite[] = [];
  while (spareInvites.length < SPARE_INVITE_COUNT) {
    const chart = charts.next().value;
    const handle = await ensureChart(context, chart);
    if (await hasGrant(handle)) continue;
    const patientName = `${chart.firstName} ${chart.lastName}`;
    spareInvites.push({ patientName, code: await ensureFreshCode(context, handle) });
  }
  return spareInvites;
}
