import { type DiscountCard, getFullName } from '@portal/domain';
import Pill from 'lucide-react-native/icons/pill';
import { CallOfficeButton } from '../../layout/call-office-button';
import { PatientScreen } from '../../layout/patient-screen';
import { QueryContent } from '../../layout/query-content';
import { useTranslation } from '../../locales/language-context';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/content-states';
import { Heading, Text } from '../../ui/text';
import { useSelectedPatient } from '../patients/selected-patient-context';
import { CardFace } from './card-face';
import { useDiscountCard } from './queries';

function IssuedCard({ card }: { card: DiscountCard }) {
  const { t } = useTranslation();
  const patient = useSelectedPatient();
  const issuer = patient.practices.find(({ id }) => id === card.practiceId);
  return (
    <>
      <CardFace card={card} holderName={getFullName(patient)} />
      <Card>
        <Heading>{t('discountCard.howToUse')}</Heading>
        <Text color="muted">{t('discountCard.instructions')}</Text>
        {card.helpText !== '' && <Text selectable>{card.helpText}</Text>}
        {issuer && (
          <Text variant="small" color="muted">
            {t('discountCard.issuedBy', { practice: issuer.name })}
          </Text>
        )}
      </Card>
    </>
  );
}

function NoCardState() {
  const { t } = useTranslation();
  const { firstName, practices } = useSelectedPatient();
  const [practice] = practices;
  return (
    <EmptyState
      icon={Pill}
      title={t('discountCard.emptyTitle')}
      message={t('discountCard.empty', { name: firstName })}
    >
      {practice && <CallOfficeButton practice={practice} />}
    </EmptyState>
  );
}

export function DiscountCardScreen() {
  const { t } = useTranslation();
  const query = useDiscountCard(useSelectedPatient().id);
  return (
    <PatientScreen title={t('discountCard.title')}>
      <QueryContent query={query}>
        {(card) => (card ? <IssuedCard card={card} /> : <NoCardState />)}
      </QueryContent>
    </PatientScreen>
  );
}
