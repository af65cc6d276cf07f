import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { StartupError } from '../apps/api/src/startup-error';
import { EXPO_SETUP_NOTICE } from '../scripts/expo-environment';
import type { DevServer } from './servers';
import { LOOPBACK_ADDRESS } from './settings';

const POLL_INTERVAL_MS = 250;
const SCRIPT_PATH_PATTERN = /<script src="(\/[^"]+)"/;

interface RunOptions {
  /** Shows the servers' standard output. Standard error always shows. */
  verbose: boolean;
  stopSignal: AbortSignal;
  onReady: () => void;
}

function* omitSetupNotice(line: unknown) {
  if (!EXPO_SETUP_NOTICE.test(String(line))) yield line;
}

/** Resolves once `signal` has stopped the server, and rejects if it exits for another reason. */
async function runServer(server: DevServer, verbose: boolean, signal: AbortSignal): Promise<void> {
  const [file, ...args] = server.command;
  const result = await execa(file, args, {
    env: server.environment,
    preferLocal: true,
    stdin: 'ignore',
    stdout: verbose ? 'inherit' : 'ignore',
    stderr: [omitSetupNotice, 'inherit'],
    cancelSignal: signal,
    reject: false,
  });
  if (signal.aborted) return;
  const cause = result.signal ?? result.code ?? `exit code ${String(result.exitCode)}`;
  throw new StartupError(
    `The ${server.name} stopped (${cause}): run "npm run dev -- --verbose" to see all of its output.`,
  );
}

async function waitUntilReady(server: DevServer, signal: AbortSignal): Promise<void> {
  const fetchPath = (path: string) =>
    fetch(`http://${LOOPBACK_ADDRESS}:${server.port.value}${path}`, { signal })
      .then(async (response) => ({ ok: response.ok, body: await response.text() }))
      .catch(() => undefined);

  let page = await fetchPath(server.readinessPath);
  while (!page?.ok) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
    page = await fetchPath(server.readinessPath);
  }
  // Metro compiles a bundle on its first request, and the page is blank until then.
  const scriptPath = SCRIPT_PATH_PATTERN.exec(page.body)?.[1];
  if (scriptPath) await fetchPath(scriptPath);
  signal.throwIfAborted();
}

/** Runs `servers` until `stopSignal` aborts or one of them exits, then stops them all. */
export async function runServers(servers: DevServer[], options: RunOptions): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  options.stopSignal.addEventListener('abort', () => controller.abort());

  const exits = servers.map((server) => runServer(server, options.verbose, signal));
  const readiness = Promise.all(servers.map((server) => waitUntilReady(server, signal)));
  try {
    await Promise.all([...exits, readiness.then(options.onReady)]);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    controller.abort();
    await Promise.allSettled(exits);
  }
}
