import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const MAX_MESSAGES_PER_REQUEST = 100;

const createErrorResult = (error) => ({ status: 'error', message: error, details: { error } });

/** A test token names its project: `ExponentPushToken[project:id]`. */
function groupTokensByProject(messages) {
  const tokensByProject = {};
  for (const { to } of messages) (tokensByProject[/\[(\w+):/.exec(to)[1]] ??= []).push(to);
  return tokensByProject;
}

function createState() {
  return {
    /** The messages of each request that was answered with tickets. */
    batches: [],
    messagesByTicketId: new Map(),
    /** The statuses with which the next requests fail. */
    failureStatuses: [],
    ticketErrorsByToken: new Map(),
    receiptErrorsByToken: new Map(),
    areReceiptsReady: true,
  };
}

/** A fake of Expo's push service on a loopback port, after the SDK's types and documented errors. */
export async function startFakePushService() {
  const service = createState();

  function createTicket(message) {
    const error = service.ticketErrorsByToken.get(message.to);
    if (error) return createErrorResult(error);
    const id = randomUUID();
    service.messagesByTicketId.set(id, message);
    return { status: 'ok', id };
  }

  function handleSend(messages) {
    if (messages.length > MAX_MESSAGES_PER_REQUEST) {
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
    }
    const details = groupTokensByProject(messages);
    if (Object.keys(details).length > 1) {
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }];
    }
    service.batches.push(messages);
    return [200, { data: messages.map(createTicket) }];
  }

  function handleGetReceipts({ ids }) {
    const receipts = ids.map((id) => {
      const error = service.receiptErrorsByToken.get(service.messagesByTicketId.get(id)?.to);
      return [id, error ? createErrorResult(error) : { status: 'ok' }];
    });
    return [200, { data: service.areReceiptsReady ? Object.fromEntries(receipts) : {} }];
  }

  const handlers = {
    '/--/api/v2/push/send': handleSend,
    '/--/api/v2/push/getReceipts': handleGetReceipts,
  };
  const server = createServer(async (request, response) => {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const body = await json(isCompressed ? request.pipe(createGunzip()) : request);
    const failureStatus = service.failureStatuses.shift();
    const [status, result] = failureStatus ? [failureStatus, {}] : handlers[request.url](body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(result));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(service, {
    url: `http://127.0.0.1:${server.address().port}`,
    listAcceptedMessages: (pushToken) =>
      [...service.messagesByTicketId.values()].filter(({ to }) => to === pushToken),
    reset: () => Object.assign(service, createState()),
    stop: () => server.close().closeAllConnections(),
  });
}
