import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@portal/domain';
import fc from 'fast-check';
import { MAX_OUTBOX_SIZE, OutboxFullError } from '../../src/features/messages/outbox/outbox';
import { LATENCY_MS, startOutboxHarness } from './outbox-harness';
import { THREAD } from './sample-messages';

const OTHER_THREAD = { ...THREAD, id: 'thr_2' };
const THREE_FAILURES = ['lostRequest', 'internal_error', 'rate_limited'];

const advanceTime = (durationMs = MINUTE_MS) => jest.advanceTimersByTimeAsync(durationMs);
const listStates = ({ outbox }) => outbox.getEntries().map(({ state }) => state);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Enqueues `bodies` in THREAD, and runs the outbox against `faults` until it is idle. */
async function sendWithFaults(bodies, faults) {
  const { server, device } = await startOutboxHarness();
  server.faults.push(...faults);
  for (const body of bodies) await device.outbox.enqueueMessage(THREAD, body);
  await advanceTime();
  return { server, device };
}

test('a queued message survives a restart, with its patient and practice', async () => {
  const { device } = await startOutboxHarness();
  device.setOnline(false);
  await device.outbox.enqueueMessage(THREAD, 'first');
  await device.restartApp();
  expect(device.outbox.getEntries()).toMatchObject([
    { body: 'first', state: 'pending', patientId: THREAD.patientId, practiceId: THREAD.practiceId },
  ]);
});

test('a message that cannot be stored is neither listed nor sent', async () => {
  const { server, device } = await startOutboxHarness();
  device.setStorageFull(true);
  await expect(device.outbox.enqueueMessage(THREAD, 'first')).rejects.toThrow('ENOSPC');
  await advanceTime();
  expect(device.outbox.getUnsentCount()).toBe(0);
  expect(server.requestTimes).toEqual([]);
});

test('a full outbox refuses another message', async () => {
  const { device } = await startOutboxHarness();
  device.setOnline(false);
  for (let index = 0; index < MAX_OUTBOX_SIZE; index += 1) {
    await device.outbox.enqueueMessage(THREAD, `message ${index}`);
  }
  await expect(device.outbox.enqueueMessage(THREAD, 'extra')).rejects.toThrow(OutboxFullError);
  expect(device.outbox.getUnsentCount()).toBe(MAX_OUTBOX_SIZE);
});

test('a lost reply and a restart 7 days later leave one copy', async () => {
  const { server, device } = await startOutboxHarness();
  server.faults.push('lostReply');
  await device.outbox.enqueueMessage(THREAD, 'first');
  await advanceTime(2 * LATENCY_MS);
  expect(listStates(device)).toEqual(['pending']);

  await device.restartApp(7 * DAY_MS);
  await advanceTime();
  expect(server.requestTimes).toHaveLength(2);
  expect(server.listBodies()).toEqual(['first']);
  expect(device.outbox.getUnsentCount()).toBe(0);
});

test('retries back off', async () => {
  const { server } = await sendWithFaults(['first'], THREE_FAILURES);
  const [firstTime, secondTime, thirdTime] = server.requestTimes;
  expect(secondTime - firstTime).toBeGreaterThanOrEqual(SECOND_MS);
  expect(thirdTime - secondTime).toBeGreaterThanOrEqual(2 * SECOND_MS);
});

test('three failures mark a message and its successors as failed', async () => {
  const { server, device } = await sendWithFaults(['first', 'second'], THREE_FAILURES);
  expect(listStates(device)).toEqual(['failed', 'failed']);
  expect(server.requestTimes).toHaveLength(3);
});

test('a new message is sent after the failed ones of its thread', async () => {
  const { server, device } = await sendWithFaults(['first'], THREE_FAILURES);
  await device.outbox.enqueueMessage(THREAD, 'second');
  await advanceTime();
  expect(server.listBodies()).toEqual(['first', 'second']);
});

test("one thread's backoff does not delay another thread", async () => {
  const { server, device } = await startOutboxHarness();
  server.faults.push('lostRequest');
  await device.outbox.enqueueMessage(THREAD, 'delayed');
  await device.outbox.enqueueMessage(OTHER_THREAD, 'other');
  await advanceTime(2 * LATENCY_MS);
  expect(server.listBodies()).toEqual(['other']);
});

test('attempts interrupted by a lost network are not failures', async () => {
  const { server, device } = await startOutboxHarness();
  server.faults.push(...THREE_FAILURES);
  await device.outbox.enqueueMessage(THREAD, 'first');
  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) {
    device.setOnline(false);
    await advanceTime(DAY_MS);
    device.setOnline(true);
  }
  await advanceTime();
  expect(server.listBodies()).toEqual(['first']);
});

test('an expired session leaves a message pending', async () => {
  const { server, device } = await startOutboxHarness();
  server.tokenVersion += 1;
  server.isSessionExpired = true;
  await device.outbox.enqueueMessage(THREAD, 'first');
  await advanceTime(10 * SECOND_MS);
  expect(listStates(device)).toEqual(['pending']);
});

test('a permanent refusal records its code and does not block the next message', async () => {
  const { server, device } = await sendWithFaults(['first', 'second'], ['invalid_input']);
  expect(device.outbox.getEntries()).toMatchObject([
    { body: 'first', state: 'failed', refusalCode: 'invalid_input' },
  ]);
  expect(server.listBodies()).toEqual(['second']);
});

test('a failed message that the API has stored is acknowledged', async () => {
  const { server, device } = await sendWithFaults(['first'], Array(3).fill('lostReply'));
  expect(listStates(device)).toEqual(['failed']);
  device.outbox.acknowledgeMessages([server.messages[0].id]);
  await advanceTime();
  expect(device.outbox.getUnsentCount()).toBe(0);
});

const STEPS = {
  async enqueueMessage({ device, acceptedMessages }, thread) {
    const body = `message ${acceptedMessages.length}`;
    const [result] = await Promise.allSettled([device.outbox.enqueueMessage(thread, body)]);
    if (result.status === 'fulfilled') acceptedMessages.push({ threadId: thread.id, body });
  },
  injectFaults: ({ server }, faults) => server.faults.push(...faults),
  expireToken({ server }, endsSession) {
    server.tokenVersion += 1;
    server.isSessionExpired ||= endsSession;
  },
  retryThread: ({ device }, thread) => device.outbox.retryThread(thread.id),
  setOnline: ({ device }, isOnline) => device.setOnline(isOnline),
  setStorageFull: ({ device }, isFull) => device.setStorageFull(isFull),
  restartApp: ({ device }, downtimeMs) => device.restartApp(downtimeMs),
  advanceTime: (_context, durationMs) => advanceTime(durationMs),
};

function defineStep(name, weight, argument) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), argument }) };
}

const threadArbitrary = fc.constantFrom(THREAD, OTHER_THREAD);
const faultArbitrary = fc.constantFrom('lostRequest', 'lostReply', 'unavailable');
const stepArbitrary = fc.oneof(
  defineStep('enqueueMessage', 5, threadArbitrary),
  defineStep('advanceTime', 4, fc.constantFrom(LATENCY_MS / 2, SECOND_MS, 8 * SECOND_MS)),
  defineStep('injectFaults', 3, fc.array(faultArbitrary, { minLength: 1, maxLength: 4 })),
  defineStep('restartApp', 2, fc.constantFrom(0, 7 * DAY_MS)),
  defineStep('expireToken', 2, fc.boolean()),
  defineStep('setOnline', 2, fc.boolean()),
  defineStep('setStorageFull', 1, fc.boolean()),
  defineStep('retryThread', 1, threadArbitrary),
);

/** Ends every fault, signs in again, and taps "retry" in both threads. */
async function drainOutbox({ server, device }) {
  server.faults.length = 0;
  device.setStorageFull(false);
  device.setOnline(true);
  await device.restartApp();
  await device.outbox.retryThread(THREAD.id);
  await device.outbox.retryThread(OTHER_THREAD.id);
  await advanceTime();
}

function groupBodiesByThread(messages) {
  return [THREAD, OTHER_THREAD].map(({ id }) =>
    messages.filter(({ threadId }) => threadId === id).map(({ body }) => body),
  );
}

test('after any faults, each message is stored once, in order', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { server, device } = await startOutboxHarness();
    const context = { server, device, acceptedMessages: [] };
    for (const { name, argument } of steps) await STEPS[name](context, argument);
    await drainOutbox(context);

    expect(groupBodiesByThread(server.messages)).toEqual(
      groupBodiesByThread(context.acceptedMessages),
    );
    expect(device.outbox.getUnsentCount()).toBe(0);
  });
  await fc.assert(property, { seed: 20_270_314, numRuns: 100 });
});
