import { hasProblemCode, ProblemError } from '@portal/api-client';
import type { Patient, SharedDetails } from '@portal/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useSubmit } from '../../../forms/use-submit';
import { describeError } from '../../../locales/describe-error';
import { useTranslation } from '../../../locales/language-context';
import { useAccount } from '../../../session/account-context';
import { useHasNetwork } from '../../../session/connectivity';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Notice } from '../../../ui/notice';
import { Column } from '../../../ui/stack';
import { Heading, Text } from '../../../ui/text';
import { useSelectedPatient } from '../../patients/selected-patient-context';
import { joinFirstNames } from '../join-names';
import { useLinkedPatients } from '../queries';
import { applyDetails, type ChartResult } from './apply-details';
import {
  type Choice,
  type ChoiceValues,
  createChoicesSchema,
  EMPTY_CHOICE,
  hasChosenSection,
} from './form-values';
import { SectionChoices } from './section-choices';

function describeFailure(t: TFunction, error: unknown): string {
  if (hasProblemCode(error, 'version_conflict')) return t('family.details.outdated');
  const hasFieldErrors = error instanceof ProblemError && error.problem.errors !== undefined;
  return hasFieldErrors ? t('family.details.invalid') : describeError(t, error);
}

function ResultNotice({ patient, practice, error }: ChartResult) {
  const { t } = useTranslation();
  const names = { name: patient.firstName, practice: practice.name };
  const isSaved = error === undefined;
  return (
    <Notice
      tone={isSaved ? 'success' : 'urgent'}
      title={t(isSaved ? 'family.details.succeeded' : 'family.details.failed', names)}
      message={isSaved ? t('family.details.review', names) : describeFailure(t, error)}
      isAnnounced
    />
  );
}

function SharedDetailsForm(props: { details: SharedDetails; patients: Patient[] }) {
  const { details, patients } = props;
  const { t } = useTranslation();
  const account = useAccount();
  const hasNetwork = useHasNetwork();
  const [resultsByPatientId, setResultsByPatientId] = useState<Record<string, ChartResult[]>>({});
  const form = useSchemaForm<ChoiceValues, ChoiceValues>(createChoicesSchema(details), {
    choices: patients.map(() => EMPTY_CHOICE),
  });
  const { control } = form;
  const chosenPatients = useWatch({
    control,
    compute: ({ choices }) =>
      patients.filter((_patient, index) => hasChosenSection(choices[index])),
  });

  async function updatePatient(patient: Patient, index: number, choice?: Choice): Promise<void> {
    if (!hasChosenSection(choice)) return;
    const results = await applyDetails(account, patient, details, choice);
    setResultsByPatientId((previous) => ({ ...previous, [patient.id]: results }));
    // A patient with a failure stays chosen, ready for a retry.
    if (results.every(({ error }) => error === undefined)) {
      form.setValue(`choices.${index}`, EMPTY_CHOICE);
    }
  }

  const { submit, isSubmitting } = useSubmit(form, ({ choices }) =>
    Promise.all(patients.map((patient, index) => updatePatient(patient, index, choices[index]))),
  );

  return (
    <Card>
      <Column gap="lg">
        <Heading>{t('family.details.title')}</Heading>
        <SectionChoices {...props} control={control} section="address" />
        <SectionChoices {...props} control={control} section="insurance" />
        {Object.values(resultsByPatientId)
          .flat()
          .map((result) => (
            <ResultNotice key={`${result.patient.id} ${result.practice.id}`} {...result} />
          ))}
        {chosenPatients.length > 0 && (
          <Button
            label={t('family.details.submit', { names: joinFirstNames(t, chosenPatients) })}
            isDisabled={!hasNetwork}
            isBusy={isSubmitting}
            onPress={submit}
          />
        )}
        {!hasNetwork && <Text color="muted">{t('family.details.needsNetwork')}</Text>}
      </Column>
    </Card>
  );
}

/** Offers the selected patient's corrected `details` to the account's other patients. */
export function SharedDetailsCard({ details }: { details: SharedDetails }) {
  const selectedId = useSelectedPatient().id;
  const patients = useLinkedPatients().filter(({ id }) => id !== selectedId);
  if (patients.length === 0 || (!details.address && !details.insurance)) return null;
  // The form has one entry for each patient, so a changed list needs a new form.
  const formKey = patients.map(({ id }) => id).join();
  return <SharedDetailsForm key={formKey} details={details} patients={patients} />;
}
