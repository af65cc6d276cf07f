import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGES_PER_REQUEST = 100;

export interface PushMessage {
  to: string;
  data: { type: string; id: string; patientId: string };
}

type Reply = [status: number, body: object];

function createErrorResult(error: string) {
  return { status: 'error', message: error, details: { error } };
}

/** A test token names its project: `ExponentPushToken[project:id]`. */
function groupTokensByProject(messages: PushMessage[]) {
  const tokensByProject: Record<string, string[]> = {};
  for (const { to } of messages) (tokensByProject[/\[(\w+):/.exec(to)?.[1] ?? ''] ??= []).push(to);
  return tokensByProject;
}

function createState() {
  return {
    /** The messages of each request that was answered with tickets. */
    batches: [] as PushMessage[][],
    messagesByTicketId: new Map<string, PushMessage>(),
    /** The statuses with which the next requests fail. */
    failureStatuses: [] as number[],
    ticketErrorsByToken: new Map<string, string>(),
    receiptErrorsByToken: new Map<string, string>(),
    areReceiptsReady: true,
    responseDelayMs: 0,
  };
}

/** A fake of Expo's push service on a loopback port, after the SDK's types and documented errors. */
export async function startFakePushService(onBatch?: (messages: PushMessage[]) => void) {
  const service = createState();

  function createTicket(message: PushMessage) {
    const error = service.ticketErrorsByToken.get(message.to);
    if (error) return createErrorResult(error);
    const id = randomUUID();
    service.messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function handleSend(messages: PushMessage[]): Reply {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
    }
    const details = groupTokensByProject(messages);
    if (Object.keys(details).length > 1) {
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }];
    }
    service.batches.push(messages);
    onBatch?.(messages);
    return [200, { data: messages.map(createTicket) }];
  }

  function handleGetReceipts({ ids }: { ids: string[] }): Reply {
    const receipts = ids.map((id) => {
      const error = service.receiptErrorsByToken.get(service.messagesByTicketId.get(id)?.to ?? '');
      return [id, error ? createErrorResult(error) : { status: 'ok' }];
    });
    return [200, { data: service.areReceiptsReady ? Object.fromEntries(receipts) : {} }];
  }

  function handleRequest(path: string | undefined, body: unknown): Reply {
    const failureStatus = service.failureStatuses.shift();
    if (failureStatus) return [failureStatus, {}];
    if (path === '/--/api/v2/push/send') return handleSend(body as PushMessage[]);
    if (path === '/--/api/v2/push/getReceipts') return handleGetReceipts(body as { ids: string[] });
    return [404, {}];
  }

  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const [status, result] = handleRequest(request.url, body);
    await sleep(service.responseDelayMs);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();

  return Object.assign(service, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listAcceptedMessages: (pushToken: string) =>
      [...service.messagesByTicketId.values()].filter(({ to }) => to === pushToken),
    reset: () => Object.assign(service, createState()),
    stop,
    [Symbol.dispose]: stop,
  });
}
