import { Button } from '@mantine/core';
import { type Chart, type Demographics, getFullName } from '@portal/domain';
import { QueryContent } from '../../layout/query-content';
import { openDialog } from '../../ui/dialogs';
import { FactCard } from '../../ui/fact-card';
import { PatientSection } from '../patients/patient-section';
import { DemographicsForm } from './demographics-form';
import { useDemographics } from './queries';

function joinNonEmpty(separator: string, parts: string[]): string {
  return parts.filter((part) => part !== '').join(separator);
}

function listFacts({ address, ...details }: Demographics): Record<string, string> {
  const cityLine = joinNonEmpty(' ', [address.city, address.region, address.postalCode]);
  return {
    Phone: details.phone,
    'E-mail': details.email,
    Address: joinNonEmpty('\n', [address.line1, address.line2, cityLine]),
    Insurance: joinNonEmpty('\n', [
      details.insurer,
      details.memberId && `Member ID ${details.memberId}`,
      details.groupNumber && `Group ${details.groupNumber}`,
    ]),
    'Policy holder': joinNonEmpty(' · ', [details.policyHolder, details.holderRelationship]),
  };
}

export function DemographicsSection({ chart }: { chart: Chart }) {
  const query = useDemographics(chart.id);
  const editButton = query.data && (
    <Button
      variant="outline"
      onClick={() =>
        openDialog(
          `Details of ${getFullName(chart)}`,
          <DemographicsForm demographics={query.data} />,
          'lg',
        )
      }
    >
      Edit details
    </Button>
  );
  return (
    <PatientSection title="Details" actions={editButton}>
      <QueryContent query={query}>
        {(demographics) => <FactCard facts={listFacts(demographics)} />}
      </QueryContent>
    </PatientSection>
  );
}
