import { Command } from 'commander';
import { systemClock } from '../apps/api/src/clock';
import { migrateDatabase } from '../apps/api/src/db/migrate';
import { createLogger } from '../apps/api/src/logger';
import { runCommand } from '../apps/api/src/startup-error';
import { getDevelopmentDatabaseUrl, prepareDevelopmentDatabase } from './database';
import { loadDemoClinic } from './demo-clinic/load-demo-clinic';
import { terminateOnParentExit } from './parent-exit';
import { assertPortsFree } from './ports';
import { runServers } from './run-servers';
import { listDevServers, type Network } from './servers';
import { getDevelopmentAppSecret, getLanAddress, LOOPBACK_ADDRESS } from './settings';
import { formatSummary } from './summary';

function createStopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  return controller.signal;
}

const { lan, verbose } = new Command('npm run dev --')
  .description('Starts the API, the patient app and the staff console, with a demo clinic.')
  .option('--lan', 'also listen on the local network, and serve the phone app', false)
  .option('--verbose', 'show all output of each server', false)
  .parse()
  .opts<{ lan: boolean; verbose: boolean }>();

terminateOnParentExit();
await runCommand(async () => {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const appSecret = getDevelopmentAppSecret();
  const network: Network = lan
    ? { bindAddress: '0.0.0.0', lanAddress: getLanAddress() }
    : { bindAddress: LOOPBACK_ADDRESS };
  const servers = listDevServers(network);
  const ports = servers.map((server) => server.port);
  await assertPortsFree(ports, network.bindAddress);
  await prepareDevelopmentDatabase(databaseUrl);

  process.stdout.write('Starting. The first start compiles the app, which can take a minute.\n');
  await migrateDatabase(databaseUrl);
  const { spareInvites } = await loadDemoClinic({
    databaseUrl,
    appSecret,
    clock: systemClock,
    logger: createLogger('warn'),
  });
  await runServers(servers, {
    verbose,
    stopSignal: createStopSignal(),
    onReady: () => process.stdout.write(formatSummary(servers, spareInvites)),
  });
});
