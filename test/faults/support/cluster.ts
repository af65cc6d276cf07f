import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@portal/domain';
import { onTestFinished } from 'vitest';
import { startServerProcess } from './server-process';

const PROCESS_INDEXES = [0, 1];
const RETRY_DELAY_MS = 25;
const RETRY_TIMEOUT_MS = MINUTE_MS;

/** Runs two server processes until the test ends. */
export async function startCluster(environment, jobTimings) {
  const { api } = environment;
  const startProcess = (index) =>
    startServerProcess(environment, { applicationName: `server_${index}`, jobTimings });
  const servers = await Promise.all(PROCESS_INDEXES.map(startProcess));
  onTestFinished(() => Promise.all(servers.map((server) => server.killProcess())));
  const listRunningServers = () => servers.filter((server) => server.isRunning());
  const counts = { requests: 0, retries: 0 };

  /** Returns undefined when the connection fails. */
  function sendToNextServer({ token }, ...request) {
    const runningServers = listRunningServers();
    counts.requests += 1;
    return runningServers[counts.requests % runningServers.length]
      .createClient({ token })
      .send(...request)
      .catch(() => undefined);
  }

  return {
    counts,
    listCrashLogs: () =>
      servers
        .filter((server) => !server.isRunning())
        .map((server) => server.getOutput().slice(-2000)),
    /** Repeats the request after a connection failure or a 503, as a client does. */
    async sendWithRetries(caller, method, path, body) {
      const signal = AbortSignal.timeout(RETRY_TIMEOUT_MS);
      for (;;) {
        const response = await sendToNextServer(caller, method, path, body);
        if (response && response.status !== 503) return response;
        counts.retries += 1;
        await sleep(RETRY_DELAY_MS, undefined, { signal });
      }
    },
    advanceClock(offsetMs) {
      api.clock.advanceBy(offsetMs);
      for (const server of listRunningServers()) server.synchronizeClock();
    },
    async killAndRestartProcess(index) {
      await servers[index].killProcess();
      servers[index] = await startProcess(index);
    },
    /** Returns the number of connections that it terminated, all of them to the test database. */
    async terminateConnections(indexes) {
      const rows = await api.queryRows(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = any($1)`,
        [indexes.map((index) => servers[index].applicationName)],
      );
      return rows.length;
    },
  };
}
