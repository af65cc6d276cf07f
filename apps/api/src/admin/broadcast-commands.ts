import { NewBroadcastSchema, SEVERITIES } from '@portal/domain';
import { authorizeNetworkOperator } from '../access/operator-access';
import { publishBroadcast } from '../features/broadcasts/publish-broadcast';
import { retractBroadcast } from '../features/broadcasts/retract-broadcast';
import { parseInput } from '../http/validation';
import { type CommandContext, createChoiceOption } from './command-context';

export function registerBroadcastCommands({ program, clock, runOperation }: CommandContext): void {
  program
    .command('publish-alert')
    .description('publish an alert to the patients of every practice')
    .requiredOption('--title <title>')
    .requiredOption('--body <text>')
    .addOption(createChoiceOption('--severity <severity>', SEVERITIES))
    .option('--expires-at <instant>', 'ISO 8601 with a UTC offset, such as 2027-03-04T17:00-05:00')
    .action((options: unknown) => {
      const input = parseInput(NewBroadcastSchema, options);
      return runOperation(async (db) => {
        const scope = authorizeNetworkOperator(clock.now());
        const { id, publishedAt } = await publishBroadcast(db, scope, input);
        return { id, publishedAt };
      });
    });

  program
    .command('retract-alert')
    .description('retract a network-wide alert')
    .requiredOption('--alert <id>', 'the id that publish-alert printed')
    .action((options: { alert: string }) =>
      runOperation(async (db) => {
        const scope = authorizeNetworkOperator(clock.now());
        const { id, retractedAt } = await retractBroadcast(db, scope, options.alert);
        return { id, retractedAt };
      }),
    );
}
