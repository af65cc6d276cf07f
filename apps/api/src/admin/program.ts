import { Command } from 'commander';
import { authorizeOperator } from '../access/operator-access';
import type { Clock } from '../clock';
import { runWithClient } from '../db/connect-client';
import { createDatabase, type Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { registerBroadcastCommands } from './broadcast-commands';
import type { CommandContext } from './command-context';
import { registerImportCommands } from './import-commands';
import { registerPracticeCommands } from './practice-commands';
import { registerStaffCommands } from './staff-commands';

interface AdminOptions {
  /** Called only when a command runs, so that `--help` needs no database. */
  getDatabaseUrl: () => string | Promise<string>;
  clock: Clock;
}

/** A list of objects prints as its length, then one indented line per item. */
function formatValue(value: unknown): string {
  if (!Array.isArray(value)) return String(value);
  const lines = value.map((item: object) => `  ${Object.values(item).join(': ')}`);
  return [value.length, ...lines].join('\n');
}

function formatResult(result: object, asJson: boolean): string {
  if (asJson) return JSON.stringify(result);
  return Object.entries(result)
    .map(([name, value]) => `${name}: ${formatValue(value)}`)
    .join('\n');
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

  const context: CommandContext = {
    program,
    clock,
    runOperation,
    runPracticeOperation: ({ practice }, operation) =>
      runOperation(async (db) => operation(db, await authorizeOperator(db, practice, clock.now()))),
  };
  registerPracticeCommands(context);
  registerStaffCommands(context);
  registerBroadcastCommands(context);
  registerImportCommands(context);
  return program;
}
