import { systemClock } from '../clock';
import { DatabaseUrlSchema, readSetting } from '../settings';
import { runCommand } from '../startup-error';
import { createAdminProgram } from './program';

await runCommand(() =>
  createAdminProgram({
    getDatabaseUrl: () => readSetting('DATABASE_URL', DatabaseUrlSchema),
    clock: systemClock,
  }).parseAsync(),
);
