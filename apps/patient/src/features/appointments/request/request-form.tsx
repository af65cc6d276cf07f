import {
  type Appointment,
  type AppointmentRequest,
  createDayPartWindow,
  type Provider,
} from '@portal/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useWatch } from 'react-hook-form';
import { useDraftSaving } from '../../../forms/use-draft-saving';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useSubmit } from '../../../forms/use-submit';
import { CallOfficeList } from '../../../layout/call-office-list';
import { ErrorNotice } from '../../../layout/error-notice';
import { useTranslation } from '../../../locales/language-context';
import { useAccount } from '../../../session/account-context';
import type { DraftKey } from '../../../storage/draft-store';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/content-states';
import { Column } from '../../../ui/stack';
import { useSelectedPatient } from '../../patients/selected-patient-context';
import { ReasonField } from '../reason-field';
import { type RequestValues, RequestValuesSchema } from './form-values';
import { ProviderField } from './provider-field';
import { VisitTypeField } from './visit-type-field';
import { WindowsField } from './windows-field';

interface RequestFormProps {
  providers: Provider[];
  initialValues: RequestValues;
  draftKey: DraftKey;
  sendRequest: (body: Omit<AppointmentRequest, 'patientId'>) => Promise<Appointment>;
}

function RequestFields(props: RequestFormProps & { defaultTimeZone: string }) {
  const { providers, initialValues, draftKey, sendRequest, defaultTimeZone } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const { firstName } = useSelectedPatient();
  const findProvider = (providerId: string) => providers.find(({ id }) => id === providerId);

  const form = useSchemaForm<RequestValues, RequestValues>(RequestValuesSchema, {
    ...initialValues,
    // A link or an old draft may name a provider who takes no requests.
    providerId: findProvider(initialValues.providerId)?.id ?? '',
  });
  useDraftSaving(form, draftKey);
  const { control } = form;
  const provider = findProvider(useWatch({ control, name: 'providerId' }));
  const timeZone = provider?.practice.timeZone ?? defaultTimeZone;

  const { submit, error, isSubmitting } = useSubmit(form, async (values) => {
    const preferredWindows = values.preferredWindows.map(({ date, dayPart }) =>
      createDayPartWindow(date, dayPart, timeZone),
    );
    const appointment = await sendRequest({ ...values, preferredWindows });
    drafts.discard(draftKey);
    // The patient may have left the form during a slow request.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Appointments', { sentId: appointment.id }));
    }
  });

  return (
    <Column gap="lg">
      <ProviderField control={control} providers={providers} />
      <Column gap="xs">
        <ReasonField
          control={control}
          name="reason"
          label={t('appointmentForm.reason')}
          placeholder={t('appointmentForm.reasonPlaceholder', { name: firstName })}
        />
        <VisitTypeField control={control} />
      </Column>
      <WindowsField control={control} timeZone={timeZone} />
      <ErrorNotice error={error} />
      <Button label={t('appointmentForm.submit')} isBusy={isSubmitting} onPress={submit} />
    </Column>
  );
}

/** The form of both "Request appointment" and "Reschedule". Submitting returns to the list. */
export function RequestForm(props: RequestFormProps) {
  const { t } = useTranslation();
  const { practices } = useSelectedPatient();
  const [firstProvider] = props.providers;
  if (firstProvider)
    return <RequestFields {...props} defaultTimeZone={firstProvider.practice.timeZone} />;
  return (
    <EmptyState
      icon={CalendarOff}
      title={t('appointmentForm.noProvidersTitle')}
      message={t('errors.problems.not_subscribed')}
    >
      <CallOfficeList practices={practices} />
    </EmptyState>
  );
}
