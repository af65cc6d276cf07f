import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import fc from 'fast-check';
import pMap from 'p-map';
import { expect, vi } from 'vitest';
import { DEFAULT_JOB_TIMINGS } from '../../apps/api/src/jobs/job-timings';
import { bookVisit, createAccount, createClinic } from '../../apps/api/test/support/factories';
import { registerDevice } from '../../apps/api/test/support/test-devices';
import { startCluster } from './support/cluster';
import { test } from './support/fixtures';
import {
  expectCheckInsStoredOnce,
  expectMessagesReceived,
  expectMessagesStoredOnce,
  expectRemindersPushed,
  expectRepliesPushed,
  listPendingWork,
} from './support/invariants';
import { SHORT_JOB_TIMINGS } from './support/server-process';
import { checkInPatient, readHistory, readNewMessages, sendMessage } from './support/workload';

const PROFILES = {
  short: { roundCount: 6, jobTimings: SHORT_JOB_TIMINGS },
  full: { roundCount: 100, jobTimings: DEFAULT_JOB_TIMINGS },
};
const { roundCount, jobTimings } = PROFILES[process.env.FAULT_PROFILE ?? 'short'];
const SEED = Number(process.env.FAULT_SEED ?? 1);
const MESSAGES_PER_ROUND = 100;
const VISITS_PER_ROUND = 5;
const THREAD_COUNT = 10;
const CLIENT_COUNT = 16;
/** All rounds together advance the clock by less than the lifetime of an access token. */
const ROUND_DURATION_MS = 5 * SECOND_MS;
const REMINDER_LEAD_MS = 2 * HOUR_MS;
const RECOVERY_TIMEOUT_MS = 2 * MINUTE_MS;
const TEST_TIMEOUT_MS = RECOVERY_TIMEOUT_MS + roundCount * 10 * SECOND_MS;

function killProcess({ cluster }, { processIndexes }) {
  return cluster.killAndRestartProcess(processIndexes[0]);
}

async function terminateConnections({ cluster }, { processIndexes }) {
  expect(await cluster.terminateConnections(processIndexes)).toBeGreaterThan(0);
}

/** Returns after the first failure, so that the outage overlaps the next faults. */
async function failPushService({ pushService }, { pushFailureStatus }) {
  const failureCount = 2 * roundCount;
  pushService.failureStatuses = Array(failureCount).fill(pushFailureStatus);
  await vi.waitUntil(() => pushService.failureStatuses.length < failureCount, RECOVERY_TIMEOUT_MS);
}

const FAULTS = [killProcess, failPushService, terminateConnections];

function generateRounds() {
  const round = fc.record({
    threadIndexes: fc.array(fc.nat(THREAD_COUNT - 1), {
      minLength: MESSAGES_PER_ROUND,
      maxLength: MESSAGES_PER_ROUND,
    }),
    faultIndex: fc.integer({ min: CLIENT_COUNT, max: MESSAGES_PER_ROUND }),
    processIndexes: fc.shuffledSubarray([0, 1], { minLength: 1 }),
    pushFailureStatus: fc.constantFrom(429, 500, 503),
  });
  return fc.sample(round, { seed: SEED, numRuns: roundCount, unbiased: true });
}

async function createThread(clinic) {
  const account = await createAccount(clinic);
  const { pushToken } = await registerDevice(clinic.api, account);
  return { account, pushToken, acknowledgedMessages: [], receivedIds: new Set(), lastSequence: 0 };
}

/** Returns the visits of each round. */
async function bookVisits(clinic, threads, getStartOffsetMs) {
  const visitsByRound = [];
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    const visits = [];
    for (const { account } of threads.slice(0, VISITS_PER_ROUND)) {
      const startsInMs = getStartOffsetMs(roundIndex);
      const { id } = await bookVisit(clinic, account.patientId, startsInMs, { allowOverlap: true });
      visits.push({ id, account });
    }
    visitsByRound.push(visits);
  }
  return visitsByRound;
}

/** Interleaves patient messages with staff replies, reads and check-ins. */
function listSteps({ cluster, clinic, threads }, { threadIndexes }, arrivals) {
  return threadIndexes.flatMap((threadIndex, index) => {
    const thread = threads[threadIndex];
    const staff = index % 4 === 0 ? clinic.staff : undefined;
    const steps = [() => sendMessage(cluster, thread, staff)];
    if (index % 5 === 0) steps.push(() => readNewMessages(cluster, thread));
    if (index % 50 === 0) steps.push(() => readHistory(cluster, thread));
    if (index % 20 === 0) steps.push(() => checkInPatient(cluster, arrivals[index / 20]));
    return steps;
  });
}

test(
  'no write, read or notification is lost under faults',
  { timeout: TEST_TIMEOUT_MS },
  async ({ environment, annotate }) => {
    const { api, pushService } = environment;
    const clinic = await createClinic(api);
    const threads = await pMap(Array(THREAD_COUNT).fill(clinic), createThread, { concurrency: 2 });
    const arrivalsByRound = await bookVisits(clinic, threads, () => 20 * MINUTE_MS);
    const remindedVisitsByRound = await bookVisits(
      clinic,
      threads,
      (roundIndex) => REMINDER_LEAD_MS + (roundIndex + 1) * ROUND_DURATION_MS,
    );
    const cluster = await startCluster(environment, jobTimings);
    const context = { cluster, clinic, threads, pushService };

    for (const [roundIndex, round] of generateRounds().entries()) {
      const injectFault = FAULTS[roundIndex % FAULTS.length];
      const steps = listSteps(context, round, arrivalsByRound[roundIndex]);
      steps.splice(round.faultIndex, 0, () => injectFault(context, round));
      cluster.advanceClock(ROUND_DURATION_MS);
      await pMap(steps, (runStep) => runStep(), { concurrency: CLIENT_COUNT });
      expect(cluster.listCrashLogs()).toEqual([]);
    }
    pushService.failureStatuses = [];
    const recoveryStartMs = performance.now();
    await expect
      .poll(() => listPendingWork(api), { timeout: RECOVERY_TIMEOUT_MS, interval: 250 })
      .toEqual([]);
    const recoveryMs = Math.round(performance.now() - recoveryStartMs);
    for (const thread of threads) await readNewMessages(cluster, thread);

    await expectMessagesStoredOnce(api, threads);
    await expectCheckInsStoredOnce(api, arrivalsByRound.flat());
    expectMessagesReceived(threads);
    expectRemindersPushed(pushService, remindedVisitsByRound.flat());
    await expectRepliesPushed(environment, threads);
    expect(cluster.listCrashLogs()).toEqual([]);
    expect(cluster.counts.retries, 'requests that a fault interrupted').toBeGreaterThan(0);
    await annotate(
      JSON.stringify({
        ...cluster.counts,
        pushes: pushService.messagesByTicketId.size,
        recoveryMs,
      }),
    );
  },
);
