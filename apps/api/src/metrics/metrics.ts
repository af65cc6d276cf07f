import { EventEmitter } from 'node:events';
import { SECOND_MS } from '@portal/domain';
import { fastify, type FastifyInstance } from 'fastify';
import type { WorkerEvents } from 'graphile-worker';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import * as v from 'valibot';
import type { Clock } from '../clock';
import { createDatabase, createPool, type Database } from '../db/database';
import { getSecondsSince, isNotificationTask, readBacklog } from './backlog';

const DELAY_BUCKET_SECONDS = [0.5, 1, 2, 5, 10, 30, 60, 120, 600, 3600];
const ReminderPayloadSchema = v.object({ sendAt: v.string() });

interface MetricsOptions {
  databaseUrl: string;
  clock: Clock;
  logger: Logger;
}

/** Labels hold the route's pattern, never its URL, which can name a patient. */
function measureRequests(registry: Registry, apiServer: FastifyInstance): void {
  const durations = new Histogram({
    name: 'portal_http_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  apiServer.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

function measureJobs(registry: Registry, jobEvents: WorkerEvents, clock: Clock): void {
  const delays = new Histogram({
    name: 'portal_notification_delay_seconds',
    help: 'Time from when a notification was due until its job finished.',
    labelNames: ['task'],
    buckets: DELAY_BUCKET_SECONDS,
    registers: [registry],
  });
  const failures = new Counter({
    name: 'portal_job_failures_total',
    help: 'Failed attempts of jobs.',
    labelNames: ['task'],
    registers: [registry],
  });
  jobEvents.on('job:success', ({ job: { task_identifier: task, payload, created_at } }) => {
    const dueAt = v.is(ReminderPayloadSchema, payload) ? payload.sendAt : created_at;
    if (isNotificationTask(task)) delays.observe({ task }, getSecondsSince(dueAt, clock.now()));
  });
  jobEvents.on('job:error', ({ job }) => failures.inc({ task: job.task_identifier }));
}

/** Uses a new registry for each scrape, so that an outage leaves no stale value. */
async function collectDatabaseMetrics(db: Database, { clock, logger }: MetricsOptions) {
  const registry = new Registry();
  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers: [registry] });

  const backlog = await readBacklog(db, clock.now()).catch((error: unknown) => {
    logger.warn({ err: error }, 'backlog query failed');
  });
  createGauge('portal_database_up', '1 if the database answered this scrape.').set(backlog ? 1 : 0);
  if (!backlog) return registry;

  createGauge(
    'portal_notification_overdue_seconds',
    'Age of the oldest notification that is due and not yet handed over.',
  ).set(backlog.overdueSeconds);
  const jobCounts = createGauge('portal_jobs', 'Jobs in the queue.', ['task', 'state']);
  for (const { task, pendingCount, failedCount } of backlog.tasks) {
    jobCounts.set({ task, state: 'pending' }, pendingCount);
    jobCounts.set({ task, state: 'failed' }, failedCount);
  }
  return registry;
}

/** Returns a server for `GET /metrics`, and the emitter to which the workers report their jobs. */
export function createMetrics(options: MetricsOptions, apiServer: FastifyInstance | undefined) {
  const registry = new Registry();
  const jobEvents: WorkerEvents = new EventEmitter();
  collectDefaultMetrics({ register: registry });
  measureJobs(registry, jobEvents, options.clock);
  if (apiServer) measureRequests(registry, apiServer);

  // A connection of its own answers while the API's pool is exhausted. A failed query is logged.
  const pool = createPool(options.databaseUrl, () => undefined, 1);
  const db = createDatabase(pool);
  const server = fastify({ forceCloseConnections: true });
  server.addHook('onClose', () => pool.end());
  server.get('/metrics', async (_request, reply) => {
    const databaseRegistry = await collectDatabaseMetrics(db, options);
    reply.type(registry.contentType);
    return Registry.merge([registry, databaseRegistry]).metrics();
  });
  return { server, jobEvents };
}
