import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket until the test ends. `status` is 101, or that of the refused handshake. */
export async function openSocket(instance, path, token) {
  const protocols = token ? [`bearer.${token}`, 'portal.v1'] : ['portal.v1'];
  const socket = new WebSocket(instance.url + path, protocols);
  onTestFinished(() => socket.terminate());

  const events = [];
  socket.on('message', (frame) => events.push(JSON.parse(frame)));
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  const handshake = await new Promise((resolve, reject) => {
    socket.on('error', reject);
    socket.once('open', () => resolve({ status: 101, protocol: socket.protocol }));
    socket.once('unexpected-response', async (_request, response) => {
      resolve({ status: response.statusCode, body: await json(response) });
    });
  });

  return {
    ...handshake,
    socket,
    events,
    waitForClose: () => closeCode,
    /** Returns the first event that has one of `ids`. */
    async waitForEvent(...ids) {
      const findEvent = () => events.find((event) => ids.includes(event.id));
      while (!findEvent()) await once(socket, 'message');
      return findEvent();
    },
  };
}

export function openThreadSocket(instance, account) {
  return openSocket(instance, `/threads/${account.threadId}/live`, account.token);
}
