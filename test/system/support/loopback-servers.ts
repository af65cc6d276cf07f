import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished } from 'vitest';

async function listenOnFreePort(onConnection) {
  const server = createServer(onConnection).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Returns distinct loopback ports on which nothing listens. */
export async function findFreePorts(count) {
  const servers = await Promise.all(Array.from({ length: count }, () => listenOnFreePort()));
  const ports = servers.map((server) => String(server.address().port));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Returns a loopback port that is in use until the test ends. */
export async function occupyPort(onConnection) {
  const server = await listenOnFreePort(onConnection);
  onTestFinished(() => void server.close());
  return String(server.address().port);
}

/** Returns the port of a server that answers as PostgreSQL does to a wrong password. */
export function startLoginRefusingServer() {
  const fields = Buffer.from('SFATAL\0C28P01\0Mpassword authentication failed\0\0');
  const length = Buffer.alloc(4);
  length.writeInt32BE(length.length + fields.length);
  const errorResponse = Buffer.concat([Buffer.from('E'), length, fields]);
  return occupyPort((socket) => {
    // The client may reset the connection once it has read the error.
    socket.on('error', () => socket.destroy());
    socket.once('data', () => socket.end(errorResponse));
  });
}
