import { KEY_ROLES, NewPracticeKeySchema, NewStaffMemberSchema, STAFF_ROLES } from '@portal/domain';
import * as v from 'valibot';
import { addKey } from '../features/practices/keys';
import { addStaffMember } from '../features/practices/staff-members';
import { resetSignIn } from '../features/two-step/staff-resets';
import { parseInput } from '../http/validation';
import { type CommandContext, createChoiceOption, type PracticeOption } from './command-context';

export function registerStaffCommands({ program, runPracticeOperation }: CommandContext): void {
  program
    .command('add-staff')
    .description('add a staff member and print their first password')
    .requiredOption('--practice <id>')
    .requiredOption('--email <address>')
    .requiredOption('--name <name>')
    .addOption(createChoiceOption('--role <role>', STAFF_ROLES))
    .action((options: PracticeOption) => {
      const member = parseInput(NewStaffMemberSchema, options);
      return runPracticeOperation(options, (db, scope) => addStaffMember(db, scope, member));
    });

  program
    .command('reset-sign-in')
    .description("turn a staff member's two-step sign-in off and print a temporary password")
    .requiredOption('--practice <id>')
    .requiredOption('--email <address>')
    .action((options: PracticeOption) => {
      const { email } = parseInput(v.pick(NewStaffMemberSchema, ['email']), options);
      return runPracticeOperation(options, (db, scope) => resetSignIn(db, scope, email));
    });

  program
    .command('add-key')
    .description("create a staff API key for a practice's own systems")
    .requiredOption('--practice <id>')
    .addOption(createChoiceOption('--role <role>', KEY_ROLES))
    .option('--name <name>', 'what the key is for')
    .action((options: PracticeOption) => {
      const key = parseInput(NewPracticeKeySchema, options);
      return runPracticeOperation(options, (db, scope) => addKey(db, scope, key));
    });
}
