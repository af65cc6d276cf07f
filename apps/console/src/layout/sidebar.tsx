import { AppShell, Badge, NavLink, Stack, Text } from '@mantine/core';
import { LogOut, ShieldCheck } from 'lucide-react';
import { NavLink as RouterLink } from 'react-router';
import { TwoStepSettings } from '../features/two-step/two-step-settings';
import { type ConsolePage, listPages } from '../navigation/pages';
import { useStaff } from '../session/staff-context';
import { openDialog } from '../ui/dialogs';

function CountBadge({ useCount }: Required<Pick<ConsolePage, 'useCount'>>) {
  const count = useCount();
  if (!count) return null;
  return (
    <Badge variant="filled" radius="xl" px={8}>
      {count}
    </Badge>
  );
}

export function Sidebar() {
  const { profile, signOut } = useStaff();
  return (
    <AppShell.Navbar aria-label="Pages" p="sm">
      <Text fw={700} fz={17} lh={1.3} p="sm" mb={4}>
        {profile.practice.name}
      </Text>
      <Stack gap={2} flex={1}>
        {listPages(profile.role).map(({ path, label, icon: Icon, useCount }) => (
          <NavLink
            key={path}
            component={RouterLink}
            to={`/${path}`}
            label={label}
            noWrap
            leftSection={<Icon size={20} />}
            rightSection={useCount && <CountBadge useCount={useCount} />}
          />
        ))}
      </Stack>
      <Text size="sm" c="dimmed" p="sm" pb={4}>
        {profile.name}
      </Text>
      <NavLink
        component="button"
        label="Two-step sign-in"
        leftSection={<ShieldCheck size={20} />}
        onClick={() => openDialog('Two-step sign-in', <TwoStepSettings />)}
      />
      <NavLink
        component="button"
        label="Sign out"
        leftSection={<LogOut size={20} />}
        onClick={signOut}
      />
    </AppShell.Navbar>
  );
}
