import { NewPracticeSchema } from '@portal/domain';
import { addPractice, setLicense } from '../features/practices/practices';
import { parseInput } from '../http/validation';
import { type CommandContext, createChoiceOption, type PracticeOption } from './command-context';

export function registerPracticeCommands(context: CommandContext): void {
  const { program, clock, runOperation, runPracticeOperation } = context;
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
      runPracticeOperation(options, (db, scope) =>
        setLicense(db, scope, options.subscribed === 'true'),
      ),
    );
}
