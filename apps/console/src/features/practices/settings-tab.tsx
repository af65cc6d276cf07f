import {
  Alert,
  Button,
  Card,
  Checkbox,
  Group,
  NumberInput,
  Select,
  SimpleGrid,
  Stack,
  TextInput,
  Title,
} from '@mantine/core';
import { readResponse } from '@portal/api-client';
import {
  type PracticeSettings,
  PracticeSettingsSchema,
  PracticeUpdateSchema,
} from '@portal/domain';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { DiscardPrompt } from '../../forms/discard-prompt';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { QueryContent } from '../../layout/query-content';
import { PROFILE_QUERY_KEY } from '../../session/profile-query';
import { useStaff } from '../../session/staff-context';
import { SETTINGS_QUERY_KEY, usePracticeSettings } from './queries';
import { createFormSchema, listTimeZoneOptions, toFormValues } from './settings-form-values';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Title order={2} mb="xs">
        {title}
      </Title>
      <Stack gap="sm">{children}</Stack>
    </Card>
  );
}

function SettingsForm({ settings }: { settings: PracticeSettings }) {
  const { api } = useStaff();
  const form = useSchemaForm({
    schema: createFormSchema(settings.childAccessEndAge),
    initialValues: toFormValues(settings),
    submit: (body) => readResponse(PracticeSettingsSchema, api.PUT('/staff/practice', { body })),
    invalidates: [SETTINGS_QUERY_KEY, PROFILE_QUERY_KEY],
    successMessage: 'Settings saved',
    onSuccess: resetForm,
  });

  function resetForm(savedSettings: PracticeSettings): void {
    form.setInitialValues(toFormValues(savedSettings));
    form.reset();
  }

  function loadLatestSettings(): void {
    resetForm(settings);
    form.mutation.reset();
  }

  const { childAccessEndAge, expectedVersion } = form.values;
  const isAgeLowered =
    v.is(PracticeUpdateSchema.entries.childAccessEndAge, childAccessEndAge) &&
    childAccessEndAge < settings.childAccessEndAge;

  return (
    <Form form={form} submitLabel="Save settings">
      {form.isDirty() && <DiscardPrompt />}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Section title="Details">
          <TextInput label="Practice name" {...form.getInputProps('name')} />
          <TextInput label="Address" {...form.getInputProps('address')} />
          <TextInput label="City" {...form.getInputProps('city')} />
          <TextInput label="Phone" type="tel" {...form.getInputProps('phone')} />
          <Select
            label="Time zone"
            description="Changing it shifts the clock times of booked visits."
            data={listTimeZoneOptions(settings.timeZone)}
            searchable
            allowDeselect={false}
            nothingFoundMessage="Try the nearest large city"
            {...form.getInputProps('timeZone')}
          />
          <Checkbox
            label="Require two-step sign-in of all staff"
            description="Anyone without it, you included, must set it up before they go on."
            {...form.getInputProps('requireTwoStep', { type: 'checkbox' })}
          />
        </Section>
        <Section title="In the patient app">
          <TextInput
            label="Office hours"
            description="Shown where patients write to you."
            placeholder="For example, Mon–Fri, 8 AM–5 PM"
            {...form.getInputProps('officeHours')}
          />
          <TextInput
            label="Usually replies within"
            placeholder="For example, 1 business day"
            {...form.getInputProps('replyTime')}
          />
          <NumberInput
            label="Check-in window"
            description="Minutes before a visit. Check-in reminders follow it."
            allowDecimal={false}
            hideControls
            {...form.getInputProps('checkinWindowMinutes')}
          />
          <NumberInput
            label="Child access ends at age"
            description="Also applies to parents who have access now."
            allowDecimal={false}
            hideControls
            {...form.getInputProps('childAccessEndAge')}
          />
          {isAgeLowered && (
            <Checkbox
              label={`End parents’ access now for children aged ${childAccessEndAge} or older`}
              description="Raising the age again will not restore it. They would need new invites."
              {...form.getInputProps('isLowerAgeConfirmed', { type: 'checkbox' })}
            />
          )}
        </Section>
      </SimpleGrid>
      {settings.version > expectedVersion && (
        <Alert color="yellow">
          <Group justify="space-between">
            Load the latest settings, then make your change again.
            <Button color="yellow" variant="outline" onClick={loadLatestSettings}>
              Load latest settings
            </Button>
          </Group>
        </Alert>
      )}
    </Form>
  );
}

export function SettingsTab() {
  const query = usePracticeSettings();
  return (
    <Stack>
      <QueryContent query={query}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryContent>
    </Stack>
  );
}
