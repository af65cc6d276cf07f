import { expect, test } from 'vitest';
import { assertPortsFree } from '../../dev/ports';
import { runServers } from '../../dev/run-servers';
import { findFreePorts } from './support/loopback-servers';

const SERVER_SOURCE = `
  require('node:http')
    .createServer((request, response) => request.url === '/exit' ? process.exit(3) : response.end())
    .listen(process.env.PORT, '127.0.0.1')`;

/** Starts two child processes, and resolves once both answer. */
async function startServers() {
  const servers = (await findFreePorts(2)).map((port, index) => ({
    name: `server ${index}`,
    port: { name: 'PORT', value: Number(port) },
    command: [process.execPath, '--eval', SERVER_SOURCE],
    environment: { PORT: port },
    readinessPath: '/',
  }));
  const controller = new AbortController();
  let completion;
  await new Promise((onReady) => {
    completion = runServers(servers, { verbose: false, stopSignal: controller.signal, onReady });
  });
  return { ports: servers.map(({ port }) => port), controller, completion };
}

test('the stop signal ends every server', async () => {
  const { ports, controller, completion } = await startServers();

  controller.abort();

  await completion;
  await expect(assertPortsFree(ports, '127.0.0.1')).resolves.toBeUndefined();
});

test('a server that exits is reported, and ends the others', async () => {
  const { ports, completion } = await startServers();

  await Promise.allSettled([fetch(`http://127.0.0.1:${ports[0].value}/exit`), completion]);

  await expect(completion).rejects.toThrow('The server 0 stopped (exit code 3)');
  await expect(assertPortsFree(ports, '127.0.0.1')).resolves.toBeUndefined();
});
