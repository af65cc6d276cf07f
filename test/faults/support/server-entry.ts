import { createLogger } from '../../../apps/api/src/logger';
import { createExpoPushSender } from '../../../apps/api/src/outbound/expo-push-sender';
import { exitOnUncaughtError } from '../../../apps/api/src/process-exit';
import { startServer } from '../../../apps/api/src/start-server';
import { createLocalMailer } from '../../../dev/mailer';

// The API and its workers as a child process. The parent sets the clock and receives the mail.

const { startTime, ...options } = JSON.parse(process.env.SERVER_OPTIONS);
let currentTime = startTime;
process.on('message', ({ time }) => (currentTime = time));
process.on('disconnect', () => process.exit(1));

const logger = createLogger('trace');
exitOnUncaughtError(logger);
const url = await startServer({
  ...options,
  host: '127.0.0.1',
  port: 0,
  patientAppUrl: 'https://portal.example/app/',
  allowedOrigins: [],
  clock: { now: () => new Date(currentTime) },
  logger,
  mailer: createLocalMailer((mail) => process.send({ mail })),
  // EXPO_BASE_URL holds the address of the parent's fake push service.
  createPushSender: (db) => createExpoPushSender(db),
});
process.send({ url });
