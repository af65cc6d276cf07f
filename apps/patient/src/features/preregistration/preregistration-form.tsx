import { hasProblemCode } from '@portal/api-client';
import type { Demographics } from '@portal/domain';
import { useWatch } from 'react-hook-form';
import { ErrorNotice } from '../../layout/error-notice';
import { QueryFallback } from '../../layout/query-fallback';
import { useTranslation } from '../../locales/language-context';
import { useHasNetwork } from '../../session/connectivity';
import { Button, type ButtonProps } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { DemographicFields } from './demographic-fields';
import { hasEdits } from './edits';
import { IdentityCard } from './identity-card';
import { PreregistrationLayout } from './preregistration-layout';
import { useDemographics } from './queries';
import { type DemographicsForm, useDemographicsForm } from './use-demographics-form';
import { type PreregistrationProps, useSubmitPreregistration } from './use-submit-preregistration';

interface SubmitButtonProps extends Omit<ButtonProps, 'label'> {
  control: DemographicsForm['control'];
  baseline: Demographics;
}

function SubmitButton({ control, baseline, ...props }: SubmitButtonProps) {
  const { t } = useTranslation();
  const isEdited = useWatch({ control, compute: (values) => hasEdits(baseline, values) });
  return (
    <Button {...props} label={t(isEdited ? 'preregistration.save' : 'preregistration.confirm')} />
  );
}

function PrefilledForm(props: PreregistrationProps) {
  const { appointment, baseline } = props;
  const { t } = useTranslation();
  const hasNetwork = useHasNetwork();
  const form = useDemographicsForm(appointment, baseline);
  const { submit, error, isSubmitting } = useSubmitPreregistration(form, props);

  const footer = (
    <>
      {hasProblemCode(error, 'version_conflict') ? (
        <Notice tone="warning" message={t('preregistration.outdated')} isAnnounced />
      ) : (
        <ErrorNotice error={error} />
      )}
      {!hasNetwork && <Text color="muted">{t('preregistration.needsNetwork')}</Text>}
      <SubmitButton
        control={form.control}
        baseline={baseline}
        isDisabled={!hasNetwork}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <PreregistrationLayout footer={footer}>
      <Text color="muted">
        {t('preregistration.intro', { practice: appointment.practice.name })}
      </Text>
      <IdentityCard />
      <DemographicFields form={form} country={appointment.practice.country} />
    </PreregistrationLayout>
  );
}

export function PreregistrationForm(props: Omit<PreregistrationProps, 'baseline'>) {
  const query = useDemographics(props.appointment);
  if (query.data) return <PrefilledForm {...props} baseline={query.data} />;
  return (
    <PreregistrationLayout>
      <QueryFallback query={query} />
    </PreregistrationLayout>
  );
}
