import type { Coverage, CoverageClass } from '@medplum/fhirtypes';
import type { Demographics, DiscountCard } from '@portal/domain';
import { buildIdentity, buildReference } from '../references';
import type { Identified } from '../serialize-bundle';

const CARD_NAME = 'Prescription discount card';

function buildConcept(codeSystem: string, code: string) {
  return { coding: [{ system: `http://terminology.hl7.org/CodeSystem/${codeSystem}`, code }] };
}

function buildClasses(valuesByCode: Record<string, string>): CoverageClass[] {
  return Object.entries(valuesByCode)
    .filter(([, value]) => value !== '')
    .map(([code, value]) => ({ type: buildConcept('coverage-class', code), value }));
}

/** Returns undefined for a chart without insurance details. */
export function buildInsuranceCoverage(
  chartId: string,
  { insurer, memberId, groupNumber, policyHolder, holderRelationship }: Demographics,
): Identified<Coverage> | undefined {
  if (!insurer && !memberId && !groupNumber && !policyHolder) return undefined;
  return {
    ...buildIdentity('Coverage', `${chartId}.insurance`),
    status: 'active',
    identifier: memberId ? [{ type: buildConcept('v2-0203', 'MB'), value: memberId }] : [],
    beneficiary: buildReference('Patient', chartId),
    policyHolder: { display: policyHolder },
    relationship: { text: holderRelationship },
    payor: [{ display: insurer || 'Unknown insurer' }],
    class: buildClasses({ group: groupNumber }),
  };
}

/** A discount card is not insurance, so it is a self-pay Coverage whose payor is the patient. */
export function buildCardCoverage(chartId: string, card: DiscountCard): Identified<Coverage> {
  const patient = buildReference('Patient', chartId);
  return {
    ...buildIdentity('Coverage', `${chartId}.discount-card`),
    status: 'active',
    type: { ...buildConcept('coverage-selfpay', 'pay'), text: CARD_NAME },
    beneficiary: patient,
    payor: [patient],
    period: { start: card.issuedAt },
    class: [
      { type: buildConcept('coverage-class', 'plan'), value: CARD_NAME, name: card.helpText },
      ...buildClasses({
        rxbin: card.bin,
        rxpcn: card.pcn,
        rxgroup: card.group,
        rxid: card.memberId,
      }),
    ],
  };
}
