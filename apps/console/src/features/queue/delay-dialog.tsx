import { NativeSelect } from '@mantine/core';
import { IdSchema, type ProviderDelay } from '@portal/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { ConflictAlert } from '../../forms/conflict-alert';
import { Form } from '../../forms/form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useStaff } from '../../session/staff-context';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { ProviderSelect } from '../providers/provider-select';
import { DELAY_QUERY_KEY, saveDelay, useProviderDelays } from './queries';

const MINUTE_CHOICES = [10, 15, 20, 30, 45, 60, 90, 120];
const DEFAULT_MINUTES = 15;

const DelayFormSchema = v.object({ providerId: IdSchema, minutes: v.number() });

interface DelayFormProps {
  initialProviderId: string;
  /** What the user saw. A colleague's later change is shown before it can be replaced. */
  initialDelays: ProviderDelay[];
}

function getDelayMinutes(delays: ProviderDelay[], providerId: string): number {
  return delays.find((delay) => delay.providerId === providerId)?.minutes ?? 0;
}

function DelayForm({ initialProviderId, initialDelays }: DelayFormProps) {
  const { api } = useStaff();
  const [snapshot, setSnapshot] = useState(initialDelays);
  const { data: latest = snapshot } = useProviderDelays();
  const initialMinutes = getDelayMinutes(initialDelays, initialProviderId);
  const form = useSchemaForm({
    schema: DelayFormSchema,
    initialValues: {
      providerId: initialProviderId,
      minutes: MINUTE_CHOICES.includes(initialMinutes) ? initialMinutes : DEFAULT_MINUTES,
    },
    submit({ providerId, minutes }) {
      const expectedMinutes = getDelayMinutes(snapshot, providerId);
      return saveDelay(api, providerId, { minutes, expectedMinutes });
    },
    invalidates: [DELAY_QUERY_KEY],
    successMessage: 'The delay is announced',
    onSuccess: closeDialog,
  });

  const { providerId } = form.values;
  const latestMinutes = getDelayMinutes(latest, providerId);
  const conflictAlert = latestMinutes !== getDelayMinutes(snapshot, providerId) && (
    <ConflictAlert
      message={
        latestMinutes > 0
          ? `A colleague has just announced ${latestMinutes} minutes.`
          : 'A colleague has just cleared this delay.'
      }
      onRefresh={() => setSnapshot(latest)}
    />
  );

  return (
    <Form form={form} submitLabel="Announce delay" onCancel={closeDialog} refusal={conflictAlert}>
      <ProviderSelect
        label="Provider"
        data-autofocus
        data-path="providerId"
        value={providerId}
        error={form.errors.providerId}
        onChange={(id) => form.setFieldValue('providerId', id)}
      />
      <NativeSelect
        label="Running late by"
        description="For today only. Patients who use the app are told, and still check in at the usual time."
        data={MINUTE_CHOICES.map((choice) => ({
          value: String(choice),
          label: `About ${choice} minutes`,
        }))}
        value={form.values.minutes}
        onChange={(event) => form.setFieldValue('minutes', Number(event.currentTarget.value))}
      />
    </Form>
  );
}

export function openDelayDialog(providerId: string, delays: ProviderDelay[]): void {
  const form = <DelayForm initialProviderId={providerId} initialDelays={delays} />;
  openDialog('Announce a delay', form);
}
