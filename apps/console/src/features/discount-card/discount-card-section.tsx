import { Button } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { type Chart, type DiscountCard, getFullName } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { QueryContent } from '../../layout/query-content';
import { useStaff } from '../../session/staff-context';
import { EmptyState } from '../../ui/content-states';
import { openDialog } from '../../ui/dialogs';
import { FactCard } from '../../ui/fact-card';
import { PatientSection } from '../patients/patient-section';
import { DiscountCardForm } from './discount-card-form';
import { DISCOUNT_CARD_QUERY_KEY, useDiscountCard } from './queries';

function IssuedCard({ chart, card }: { chart: Chart; card: DiscountCard }) {
  const { api } = useStaff();
  const confirmRemoval = () =>
    openConfirmDialog('Remove this card?', {
      message: `The app will no longer show this discount card for ${getFullName(chart)}.`,
      confirmLabel: 'Remove card',
      submit: () =>
        assertSuccess(
          api.DELETE('/staff/patients/{id}/discount-card', {
            params: { path: { id: chart.id }, query: { expectedIssuedAt: card.issuedAt } },
          }),
        ),
      invalidates: [DISCOUNT_CARD_QUERY_KEY],
      successMessage: 'Card removed',
    });
  const facts = {
    BIN: card.bin,
    PCN: card.pcn,
    Group: card.group,
    'Member ID': card.memberId,
    'How to use': card.helpText,
  };
  return (
    <>
      <FactCard facts={facts} />
      <Button variant="subtle" color="red" ml="auto" onClick={confirmRemoval}>
        Remove the card
      </Button>
    </>
  );
}

export function DiscountCardSection({ chart }: { chart: Chart }) {
  const query = useDiscountCard(chart.id);
  const openCardDialog = (card: DiscountCard | null) =>
    openDialog(
      `Discount card for ${getFullName(chart)}`,
      <DiscountCardForm patientId={chart.id} card={card} />,
    );
  const editLabel = query.data ? 'Change' : 'Issue';
  const editButton = query.data !== undefined && (
    <Button
      variant="outline"
      aria-label={`${editLabel} card`}
      onClick={() => openCardDialog(query.data)}
    >
      {editLabel}
    </Button>
  );
  return (
    <PatientSection title="Discount card" actions={editButton}>
      <QueryContent query={query}>
        {(card) =>
          card ? (
            <IssuedCard chart={chart} card={card} />
          ) : (
            <EmptyState title="No card issued yet" hint="Patients show it at the pharmacy." />
          )
        }
      </QueryContent>
    </PatientSection>
  );
}
