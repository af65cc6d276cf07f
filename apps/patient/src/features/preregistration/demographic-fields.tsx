import { DEMOGRAPHIC_FIELDS, type FieldChange } from '@portal/domain';
import type { ReactNode } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useTranslation } from '../../locales/language-context';
import { Card } from '../../ui/card';
import { Column } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { getFieldInputs } from './field-inputs';
import type { DemographicsForm } from './use-demographics-form';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Heading>{title}</Heading>
      <Column>{children}</Column>
    </Card>
  );
}

export function DemographicFields({ form, country }: { form: DemographicsForm; country: string }) {
  const { t } = useTranslation();
  const inputs = getFieldInputs(country);

  function renderField(field: FieldChange['field'], hint?: string) {
    const nextField = DEMOGRAPHIC_FIELDS[DEMOGRAPHIC_FIELDS.indexOf(field) + 1];
    return (
      <FormTextField
        control={form.control}
        label={t(`preregistration.fields.${field}`)}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField && (() => form.setFocus(inputs[nextField].name))}
        {...inputs[field]}
      />
    );
  }

  return (
    <>
      <Section title={t('preregistration.sections.address')}>
        {renderField('line1')}
        {renderField('line2')}
        {renderField('city')}
        {renderField('region')}
        {renderField('postalCode')}
      </Section>
      <Section title={t('preregistration.sections.contact')}>
        {renderField('phone')}
        {renderField('email')}
      </Section>
      <Section title={t('preregistration.sections.insurance')}>
        <Text color="muted">{t('preregistration.insuranceHint')}</Text>
        {renderField('insurer')}
        {renderField('memberId')}
        {renderField('groupNumber')}
        {renderField('policyHolder')}
        {renderField('holderRelationship', t('preregistration.relationshipHint'))}
      </Section>
    </>
  );
}
