import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  type ImportKind,
  type ImportMapping,
  type ImportProgress,
  type ImportResult,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
} from '@portal/domain';
import cliProgress from 'cli-progress';
import { type Command, InvalidArgumentError } from 'commander';
import { findErrorCode, unwrapQueryError } from '../db/errors';
import { importDirectory } from '../features/directory-import/import-directory';
import { readTaxonomy } from '../features/directory-import/taxonomy';
import { TIME_ZONES_BY_STATE } from '../features/directory-import/time-zones';
import { runImport } from '../features/imports/run-import';
import { StartupError } from '../startup-error';
import type { CommandContext, PracticeOption } from './command-context';

interface ImportCommandOptions extends PracticeOption {
  map?: ImportMapping;
  dryRun?: boolean;
  unmarkDeceased?: boolean;
}

function parseMappingOption(kind: ImportKind, option: string): ImportMapping {
  const [name, ...headerParts] = option.split('=');
  const fields = IMPORT_FIELDS[kind];
  const field = fields.find((candidate) => candidate === name);
  if (!field || headerParts.length === 0) {
    throw new InvalidArgumentError(`Expected field=Column, with one of: ${fields.join(', ')}.`);
  }
  return { [field]: headerParts.join('=').trim() };
}

function parseStateOption(option: string, previous: string[] = []): string[] {
  const states = option.split(',').map((state) => state.trim().toUpperCase());
  if (!states.every((state) => TIME_ZONES_BY_STATE.has(state))) {
    throw new InvalidArgumentError('Expected the code of a US state or territory, such as NY.');
  }
  return [...previous, ...states];
}

function createReadError(path: string, error: unknown): StartupError {
  return new StartupError(`Cannot read "${path}": ${findErrorCode(error) ?? String(error)}.`);
}

async function readImportFile(path: string): Promise<Uint8Array> {
  // `end` is inclusive, so a file past the limit yields one extra byte.
  const stream = createReadStream(path, { end: MAX_IMPORT_BYTES });
  const bytes = await buffer(stream).catch((error: unknown) => {
    throw createReadError(path, error);
  });
  if (bytes.length > MAX_IMPORT_BYTES) {
    throw new StartupError(
      `"${path}" is larger than ${MAX_IMPORT_MEGABYTES} MB: split it into several files.`,
    );
  }
  return bytes;
}

/** The bar draws on stderr, and only if that is a terminal. */
async function importWithProgressBar(
  startImport: (onProgress: (progress: ImportProgress) => void) => Promise<ImportResult>,
): Promise<ImportResult> {
  const bar = new cliProgress.SingleBar({
    format: '[{bar}] {percentage}% {stage} {rowCount} rows',
    clearOnComplete: true,
    linewrap: true,
  });
  bar.start(100, 0, { stage: 'reading', rowCount: 0 });
  try {
    return await startImport((progress) => bar.update(progress.percent, progress));
  } catch (error) {
    // Drizzle's wrapper would print the query's parameters, which are patient data.
    throw unwrapQueryError(error);
  } finally {
    bar.stop();
  }
}

function registerDirectoryCommand(importCommand: Command, context: CommandContext): void {
  importCommand
    .command('directory')
    .description('import unsubscribed providers from NPPES')
    .argument('<file>', 'the npidata_pfile CSV of a monthly or weekly NPPES download')
    .requiredOption('--taxonomy <file>', 'the NUCC provider taxonomy CSV')
    .option('--state <XX>', 'repeatable; add only providers in these states', parseStateOption)
    .action(async (path: string, options: { taxonomy: string; state?: string[] }) => {
      const taxonomy = await readTaxonomy(await readImportFile(options.taxonomy));
      const states = options.state ?? [];
      const today = context.clock.now().toISOString().slice(0, 10);
      const file = await open(path).catch((error: unknown) => {
        throw createReadError(path, error);
      });
      try {
        await context.runOperation((db) =>
          importWithProgressBar((onProgress) =>
            importDirectory(db, { file, taxonomy, states, today, onProgress }),
          ),
        );
      } finally {
        await file.close();
      }
    });
}

function registerPracticeFileCommand(
  importCommand: Command,
  kind: ImportKind,
  { runPracticeOperation }: CommandContext,
): void {
  const command = importCommand
    .command(kind)
    .description(`import a practice's ${kind}`)
    .argument('<file>', 'CSV, xlsx or FHIR R4')
    .requiredOption('--practice <id>')
    .option(
      '--map <field=Column>',
      `repeatable; the fields are ${IMPORT_FIELDS[kind].join(', ')}`,
      (option, previous?: ImportMapping) => ({ ...previous, ...parseMappingOption(kind, option) }),
    )
    .option('--dry-run', 'print the result without changing anything');
  if (kind === 'patients') {
    command.option('--unmark-deceased', 'remove the deceased marks of patients listed as alive');
  }
  command.action(async (path: string, options: ImportCommandOptions) => {
    const { map: mapping = {}, dryRun = false, unmarkDeceased } = options;
    const input = { kind, bytes: await readImportFile(path), mapping, dryRun, unmarkDeceased };
    await runPracticeOperation(options, (db, scope) =>
      importWithProgressBar(async (onProgress) =>
        (await runImport(db, scope, { ...input, onProgress })).toResult(),
      ),
    );
  });
}

export function registerImportCommands(context: CommandContext): void {
  const importCommand = context.program.command('import').description('load records from a file');
  registerDirectoryCommand(importCommand, context);
  for (const kind of IMPORT_KINDS) registerPracticeFileCommand(importCommand, kind, context);
}
