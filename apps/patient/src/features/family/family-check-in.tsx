import { getFullName } from '@portal/domain';
import Users from 'lucide-react-native/icons/users';
import { describeError } from '../../locales/describe-error';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useHasNetwork } from '../../session/connectivity';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DoubleTapGuard } from '../../ui/double-tap-guard';
import { Notice } from '../../ui/notice';
import { SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { joinFirstNames } from './join-names';
import type { useFamilyCheckIn } from './use-family-check-in';

interface FamilyCheckInProps {
  checkIn: ReturnType<typeof useFamilyCheckIn>;
}

/** Belongs above the checked-in banner, which would push a sibling's failure off a small screen. */
export function FamilyCheckInResult({ checkIn }: FamilyCheckInProps) {
  const { t } = useTranslation();
  const { checkedInPatients, failures } = checkIn;
  return (
    <>
      {failures.map(({ patient, error }) => (
        <Notice
          key={patient.id}
          tone="urgent"
          title={t('family.checkIn.failed', { name: patient.firstName })}
          message={`${describeError(t, error)}\n${t('family.checkIn.frontDesk')}`}
          isAnnounced
        />
      ))}
      {checkedInPatients.length > 0 && (
        <>
          <Notice
            tone="success"
            message={t('family.checkIn.succeeded', {
              count: checkedInPatients.length,
              names: joinFirstNames(t, checkedInPatients),
            })}
            isAnnounced
          />
          <DoubleTapGuard />
        </>
      )}
    </>
  );
}

export function FamilyCheckInCard({ checkIn }: FamilyCheckInProps) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormatter();
  const hasNetwork = useHasNetwork();
  const selectedId = useSelectedPatient().id;
  const { arrivals, isPending, checkInAll } = checkIn;
  const patients = arrivals.map(({ patient }) => patient);
  if (patients.every(({ id }) => id === selectedId)) return null;

  const names = joinFirstNames(t, patients);
  return (
    <Card>
      <Heading>{t('family.checkIn.title')}</Heading>
      {arrivals.map(({ patient, visit: { startsAt, practice } }) => (
        <SplitRow key={patient.id}>
          <Text>{getFullName(patient)}</Text>
          <Text color="muted">
            {startsAt && formatInstant('zonedTime', startsAt, practice.timeZone)}
          </Text>
        </SplitRow>
      ))}
      <Button
        variant="secondary"
        icon={Users}
        label={t('family.checkIn.submit', { names })}
        isDisabled={!hasNetwork}
        isBusy={isPending}
        onPress={checkInAll}
      />
      {!hasNetwork && <Text color="muted">{t('family.checkIn.needsNetwork', { names })}</Text>}
    </Card>
  );
}
