import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';
import { ErrorAlert } from '../../layout/error-alert';
import { discardOtherOwnersDrafts } from '../../session/drafts';
import { getProfileQuery } from '../../session/profile-query';
import type { StaffSession } from '../../session/session-manager';
import { StaffContext } from '../../session/staff-context';
import { CenteredPage } from '../../ui/centered-page';
import { LoadingState } from '../../ui/content-states';
import { ChangePasswordForm } from '../account/change-password-form';
import { EnrollmentGate } from '../two-step/enrollment-gate';

interface StaffProviderProps {
  session: StaffSession;
  children: ReactNode;
}

export function StaffProvider({ session, children }: StaffProviderProps) {
  const { data: profile, error, refetch } = useQuery(getProfileQuery(session.api));
  const staff = useMemo(() => profile && { ...session, profile }, [session, profile]);
  useEffect(() => {
    if (profile) discardOtherOwnersDrafts(profile.id);
  }, [profile]);

  if (staff) {
    return (
      <StaffContext value={staff}>
        {staff.profile.mustChangePassword ? (
          <CenteredPage title="Choose your password">
            <ChangePasswordForm />
          </CenteredPage>
        ) : (
          <EnrollmentGate>{children}</EnrollmentGate>
        )}
      </StaffContext>
    );
  }
  if (!error) return <LoadingState />;
  return (
    <CenteredPage title="Staff console">
      <ErrorAlert error={error} onRetry={refetch} />
      <Button variant="default" onClick={session.signOut}>
        Sign out
      </Button>
    </CenteredPage>
  );
}
