import { Checkbox, Text, TextInput } from '@mantine/core';
import { assertSuccess, readResponse } from '@portal/api-client';
import {
  NewStaffMemberSchema,
  STAFF_ROLES,
  type StaffCredentials,
  StaffCredentialsSchema,
  type StaffMember,
  StaffMemberUpdateSchema,
  TEMPORARY_PASSWORD_LIFETIME_DAYS,
  VersionCheckSchema,
} from '@portal/domain';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { PROFILE_QUERY_KEY } from '../../session/profile-query';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { OneTimeSecret } from '../../ui/one-time-secret';
import { STAFF_MEMBER_QUERY_KEY } from './queries';
import { RoleField } from './role-field';

function TemporaryPassword({ credentials }: { credentials: StaffCredentials }) {
  return (
    <OneTimeSecret
      label="Temporary password"
      secret={credentials.password}
      instructions={`They sign in as ${credentials.email} with this password within ${TEMPORARY_PASSWORD_LIFETIME_DAYS} days, then choose their own.`}
    />
  );
}

export function NewMemberForm() {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: NewStaffMemberSchema,
    initialValues: { email: '', name: '', role: 'desk' },
    submit: (body) => readResponse(StaffCredentialsSchema, api.POST('/staff/members', { body })),
    invalidates: [STAFF_MEMBER_QUERY_KEY],
  });
  if (form.mutation.data) return <TemporaryPassword credentials={form.mutation.data} />;
  return (
    <Form form={form} submitLabel="Add staff member" onCancel={closeDialog}>
      <TextInput label="E-mail" inputMode="email" data-autofocus {...form.getInputProps('email')} />
      <TextInput
        label="Name"
        description="Patients see it on replies."
        {...form.getInputProps('name')}
      />
      <RoleField roles={STAFF_ROLES} {...form.getInputProps('role')} />
    </Form>
  );
}

export function EditMemberForm({ member }: { member: StaffMember }) {
  const { api } = useStaff();
  const { id, name, role, active, version } = member;
  const form = useSchemaForm({
    schema: StaffMemberUpdateSchema,
    initialValues: { name, role, active, expectedVersion: version },
    submit: (body) =>
      assertSuccess(api.PUT('/staff/members/{id}', { params: { path: { id } }, body })),
    invalidates: [STAFF_MEMBER_QUERY_KEY, PROFILE_QUERY_KEY],
    successMessage: 'Staff member saved',
    onSuccess: closeDialog,
  });
  return (
    <Form form={form} submitLabel="Save" onCancel={closeDialog}>
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <RoleField roles={STAFF_ROLES} {...form.getInputProps('role')} />
      <Checkbox
        label="Active"
        description="An inactive member is signed out at once and cannot sign in."
        {...form.getInputProps('active', { type: 'checkbox' })}
      />
    </Form>
  );
}

export function ResetPasswordForm({ member: { id, name, version } }: { member: StaffMember }) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: VersionCheckSchema,
    initialValues: { expectedVersion: version },
    submit: (body) =>
      readResponse(
        StaffCredentialsSchema,
        api.POST('/staff/members/{id}/reset-password', { params: { path: { id } }, body }),
      ),
    invalidates: [STAFF_MEMBER_QUERY_KEY],
  });
  if (form.mutation.data) return <TemporaryPassword credentials={form.mutation.data} />;
  return (
    <Form form={form} submitLabel="Reset password" isDestructive onCancel={closeDialog}>
      <Text>
        {name} will be signed out everywhere. You will get a temporary password to give them.
      </Text>
    </Form>
  );
}
