import { Button } from '@mantine/core';
import { getFullName, type StaffAppointment } from '@portal/domain';
import type { DateFormatter } from '../../../wording/use-date-formatter';
import { useCommandRunner } from './use-command-runner';
import classes from './visit-actions.module.css';
import { getVisitCommands, type VisitCommand } from './visit-commands';
import { VisitMenu } from './visit-menu';

interface VisitActionsProps {
  visit: StaffAppointment;
  now: Date;
  formatter: DateFormatter;
}

export function VisitActions({ visit, now, formatter }: VisitActionsProps) {
  const { runCommand, isBusy } = useCommandRunner(visit, formatter);
  const { primary, secondary, menu } = getVisitCommands(visit, now);
  const name = getFullName(visit.patient);

  // A button with `disabled` would lose the keyboard focus.
  const getButtonProps = (command: VisitCommand) => ({
    'aria-label': `${command.label}: ${name}`,
    'aria-disabled': isBusy,
    onClick: () => runCommand(command),
    children: command.label,
    fullWidth: true,
    px: 0,
  });

  return (
    <div className={classes.actions} data-busy={isBusy}>
      <div>
        {primary && (
          <Button
            variant={primary.action === 'callIn' ? 'filled' : 'outline'}
            {...getButtonProps(primary)}
          />
        )}
      </div>
      <div>{secondary && <Button variant="subtle" {...getButtonProps(secondary)} />}</div>
      {menu.length > 0 && (
        <VisitMenu
          label={`More actions: ${name}`}
          commands={menu}
          isBusy={isBusy}
          onSelect={runCommand}
        />
      )}
    </div>
  );
}
