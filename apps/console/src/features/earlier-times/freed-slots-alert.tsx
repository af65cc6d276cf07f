import { Alert, Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { useFreedSlots } from './queries';

/** Renders nothing unless a freed slot has yet to be offered. */
export function FreedSlotsAlert() {
  const slots = useFreedSlots().data?.pages.flatMap(({ items }) => items) ?? [];
  if (!slots.some(({ offerExpiresAt }) => offerExpiresAt === null)) return null;
  return (
    <Alert color="teal" role="status">
      A time has freed up, and patients are waiting for an earlier visit.{' '}
      <Anchor component={Link} to="/requests" inherit c="inherit" underline="always">
        Offer freed times
      </Anchor>
    </Alert>
  );
}
