import { type Appointment, evaluateAction, type SharedDetails } from '@portal/domain';
import { memo, useState } from 'react';
import { QueryFallback } from '../../layout/query-fallback';
import type { ScreenProps } from '../../navigation/screen-params';
import { useAccount } from '../../session/account-context';
import { useNow } from '../../session/use-now';
import { useScreenAppointment } from '../appointments/use-screen-appointment';
import { getDraftKey } from './draft-key';
import { EditsSchema } from './edits';
import { PreregistrationConfirmation } from './preregistration-confirmation';
import { PreregistrationForm } from './preregistration-form';
import { PreregistrationLayout } from './preregistration-layout';
import { PreregistrationUnavailable } from './preregistration-unavailable';

// Memoized, because the screen renders on every tick of the clock.
const OpenPreregistration = memo(function OpenPreregistration(props: { appointment: Appointment }) {
  const { appointment } = props;
  const { drafts } = useAccount();
  // Decided once, so that a submission from another device cannot close a form with unsent edits.
  const [isEditing, setIsEditing] = useState(
    () =>
      appointment.preregStatus === 'not_started' ||
      drafts.find(getDraftKey(appointment), EditsSchema) !== undefined,
  );
  const [changedDetails, setChangedDetails] = useState<SharedDetails>({});

  function showConfirmation({ address, insurance }: SharedDetails): void {
    // A second submission keeps the sections that only the first one changed.
    setChangedDetails((previous) => ({
      address: address ?? previous.address,
      insurance: insurance ?? previous.insurance,
    }));
    setIsEditing(false);
  }

  return isEditing ? (
    <PreregistrationForm appointment={appointment} onSubmitted={showConfirmation} />
  ) : (
    <PreregistrationConfirmation
      appointment={appointment}
      changedDetails={changedDetails}
      onReview={() => setIsEditing(true)}
    />
  );
});

export function PreregistrationScreen({ route }: ScreenProps<'Preregistration'>) {
  const { query, appointment } = useScreenAppointment(route.params.appointmentId);
  const now = useNow();

  if (!appointment) {
    return (
      <PreregistrationLayout>
        <QueryFallback query={query} />
      </PreregistrationLayout>
    );
  }
  const verdict = evaluateAction('preregister', appointment, now);
  return verdict.allowed ? (
    <OpenPreregistration key={appointment.id} appointment={appointment} />
  ) : (
    <PreregistrationUnavailable appointment={appointment} refusal={verdict} />
  );
}
