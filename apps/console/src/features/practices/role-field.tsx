import { Radio, type RadioGroupProps, Stack } from '@mantine/core';
import type { Role } from '@portal/domain';

export const ROLE_LABELS: Record<Role, string> = {
  desk: 'Front desk',
  manager: 'Manager',
  import: 'Import',
};

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  desk: 'Visits, messages, patients and broadcasts.',
  manager: 'Also settings, providers, staff and keys.',
  import: 'For importing records. Cannot read patient data.',
};

export function RoleField({
  roles,
  ...props
}: { roles: readonly Role[] } & Omit<RadioGroupProps, 'children'>) {
  return (
    <Radio.Group label="Role" {...props}>
      <Stack gap="xs" mt="xs">
        {roles.map((role) => (
          <Radio
            key={role}
            value={role}
            label={ROLE_LABELS[role]}
            description={ROLE_DESCRIPTIONS[role]}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
