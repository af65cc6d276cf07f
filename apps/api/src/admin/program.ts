import {
  KEY_ROLES,
  NewPracticeKeySchema,
  NewPracticeSchema,
  NewStaffMemberSchema,
  STAFF_ROLES,
} from '@portal/domain';
import { Command, Option } from 'commander';
import { authorizeOperator } from '../access/operator-access';
import type { Clock } from '../clock';
import { runWithClient } from '../db/connect-client';
import { createDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { addKey } from '../features/practices/keys';
import { addPractice, setLicense } from '../features/practices/practices';
import { addStaffMember } from '../features/practices/staff-members';
import { parseInput } from '../http/validation';

interface AdminOptions {
  /** Called only when a command runs, so that `--help` needs no database. */
  getDatabaseUrl: () => string | Promise<string>;
  clock: Clock;
}

interface PracticeOption {
  practice: string;
}

function formatResult(result: object, asJson: boolean): string {
  if (asJson) return JSON.stringify(result);
  return Object.entries(result)
    .map(([name, value]) => `${name}: ${String(value)}`)
    .join('\n');
}

function createChoiceOption(flags: string, choices: readonly string[]): Option {
  return new Option(flags).choices(choices).makeOptionMandatory();
}

export function createAdminProgram({ getDatabaseUrl, clock }: AdminOptions): Command {
  const program = new Command('admin')
    .description('Operator commands. They act on the database that DATABASE_URL names.')
    .option('--json', 'print the result as one JSON object');

  async function runOperation(operation: (db: Database) => Promise<object>): Promise<void> {
    const databaseUrl = await getDatabaseUrl();
    await migrateDatabase(databaseUrl);
    const result = await runWithClient(databaseUrl, (client) => operation(createDatabase(client)));
    const { json = false } = program.opts<{ json?: boolean }>();
    process.stdout.write(`${formatResult(result, json)}\n`);
  }

  const getScope = (db: Database, { practice }: PracticeOption) =>
    authorizeOperator(db, practice, clock.now());

  program
    .command('add-practice')
    .description('add a practice')
    .requiredOption('--name <name>')
    .requiredOption('--address <street>')
    .requiredOption('--city <city>')
    .requiredOption('--phone <number>')
    .requiredOption('--time-zone <zone>', 'IANA name, such as America/New_York')
    .option('--country <code>', 'ISO 3166-1 alpha-2 code', 'US')
    .option('--unsubscribed', 'list it in the directory without a license')
    .action((options: { unsubscribed?: boolean }) => {
      const input = { ...options, subscribed: !options.unsubscribed };
      const practice = parseInput(NewPracticeSchema, input);
      return runOperation((db) => addPractice(db, practice, clock.now()));
    });

  program
    .command('set-license')
    .description("start or end a practice's subscription")
    .requiredOption('--practice <id>')
    .addOption(createChoiceOption('--subscribed <boolean>', ['true', 'false']))
    .action((options: PracticeOption & { subscribed: string }) =>
      runOperation(async (db) =>
        setLicense(db, await getScope(db, options), options.subscribed === 'true'),
      ),
    );

  program
    .command('add-staff')
    .description('add a staff member and print their first password')
    .requiredOption('--practice <id>')
    .requiredOption('--email <address>')
    .requiredOption('--name <name>')
    .addOption(createChoiceOption('--role <role>', STAFF_ROLES))
    .action((options: PracticeOption) => {
      const member = parseInput(NewStaffMemberSchema, options);
      return runOperation(async (db) => addStaffMember(db, await getScope(db, options), member));
    });

  program
    .command('add-key')
    .description("create a staff API key for a practice's own systems")
    .requiredOption('--practice <id>')
    .addOption(createChoiceOption('--role <role>', KEY_ROLES))
    .option('--name <name>', 'what the key is for')
    .action((options: PracticeOption) => {
      const key = parseInput(NewPracticeKeySchema, options);
      return runOperation(async (db) => addKey(db, await getScope(db, options), key));
    });

  return program;
}
