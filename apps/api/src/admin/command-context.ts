import { type Command, Option } from 'commander';
import type { PracticeScope } from '../access/scopes';
import type { Clock } from '../clock';
import type { Database } from '../db/database';

/** What each subject needs to register its commands. */
export interface CommandContext {
  program: Command;
  clock: Clock;
  /** Migrates the database, runs `operation` on it and prints the result. */
  runOperation: (operation: (db: Database) => Promise<object>) => Promise<void>;
  /** The same, with the operator's scope for the practice that `--practice` names. */
  runPracticeOperation: (
    options: PracticeOption,
    operation: (db: Database, scope: PracticeScope) => Promise<object>,
  ) => Promise<void>;
}

export interface PracticeOption {
  practice: string;
}

export function createChoiceOption(flags: string, choices: readonly string[]): Option {
  return new Option(flags).choices(choices).makeOptionMandatory();
}
