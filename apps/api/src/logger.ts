import {
  destination as createDestination,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';
import { findErrorCode, unwrapQueryError } from './db/errors';

/** Omits the message: database and parser errors quote the values that caused them. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const messageLineCount = cause.message.split('\n').length;
  return {
    type: cause.constructor.name,
    code: findErrorCode(cause),
    stack: cause.stack?.split('\n').slice(messageLineCount).join('\n'),
  };
}

/** Standard output without a system call per request. pino flushes it when the process exits. */
export function createBufferedOutput(): DestinationStream {
  return createDestination({ sync: false, minLength: 4096, periodicFlush: 100 });
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      // @fastify/websocket logs the URL of a refused upgrade as `path`, and
      // @fastify/multipart logs an upload's headers, with its token, in `busboyOptions`.
      redact: { paths: ['path', 'busboyOptions'], remove: true },
      hooks: {
        // Given only an error, as libraries pass it, pino would use its message as the entry's.
        logMethod(args, log) {
          if (args[0] instanceof Error) log.call(this, { err: args[0] }, 'library error');
          else log.apply(this, args);
        },
      },
    },
    destination,
  );
}
