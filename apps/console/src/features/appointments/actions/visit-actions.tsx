import { ActionIcon, Box, Button, Group, Menu } from '@mantine/core';
import { getFullName, type StaffAppointment } from '@portal/domain';
import { Ellipsis } from 'lucide-react';
import type { DateFormatter } from '../../../wording/use-date-formatter';
import { useCommandRunner } from './use-command-runner';
import { getVisitCommands, type VisitCommand } from './visit-commands';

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
    <Group gap={4} wrap="nowrap" opacity={isBusy ? 0.6 : 1}>
      <Box w={104}>
        {primary && (
          <Button
            variant={primary.action === 'callIn' ? 'filled' : 'outline'}
            {...getButtonProps(primary)}
          />
        )}
      </Box>
      <Box w={80}>{secondary && <Button variant="subtle" {...getButtonProps(secondary)} />}</Box>
      {menu.length > 0 && (
        <Menu
          position="bottom-end"
          withinPortal={false}
          floatingStrategy="fixed"
          withInitialFocusPlaceholder={false}
        >
          <Menu.Target>
            <ActionIcon variant="subtle" size="input-sm" aria-label={`More actions: ${name}`}>
              <Ellipsis size={18} />
            </ActionIcon>
          </Menu.Target>
          <Menu.Dropdown>
            {menu.map((command) => (
              <Menu.Item key={command.action} disabled={isBusy} onClick={() => runCommand(command)}>
                {command.label}
              </Menu.Item>
            ))}
          </Menu.Dropdown>
        </Menu>
      )}
    </Group>
  );
}
