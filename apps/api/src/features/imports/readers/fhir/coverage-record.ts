import type { CoverageRecord } from '../../records';
import {
  formatName,
  getConceptText,
  hasCode,
  isCurrent,
  listStorableIdentifiers,
  selectName,
  toValue,
} from './elements';
import { readPatientReference } from './patient-records';
import type { FhirContext } from './references';
import type { Reference, ResourceOf } from './schemas';

type Coverage = ResourceOf<'Coverage'>;

function isInsuranceInForce(coverage: Coverage, today: string): boolean {
  const { status = 'active', period, type } = coverage;
  const hasStarted = (period?.start?.slice(0, today.length) ?? today) <= today;
  return status === 'active' && hasStarted && isCurrent(coverage, today) && !hasCode(type, ['pay']);
}

function findPartyName(reference: Reference | undefined, context: FhirContext): string | undefined {
  if (!reference) return undefined;
  const { resource, display } = context.resolveReference(reference);
  const name = resource && 'name' in resource ? resource.name : undefined;
  return (
    (Array.isArray(name) ? formatName(selectName(name, context.dates.today)) : name) ?? display
  );
}

function findMemberId({ identifier, subscriberId }: Coverage): string | undefined {
  const identifiers = listStorableIdentifiers(identifier);
  const memberNumber = identifiers.find(({ type }) => hasCode(type, ['MB']));
  return memberNumber?.value ?? subscriberId ?? identifiers[0]?.value;
}

export function readCoverage(coverage: Coverage, context: FhirContext): CoverageRecord | undefined {
  if (!isInsuranceInForce(coverage, context.dates.today)) return undefined;
  const { payor, subscriber, policyHolder, relationship } = coverage;
  const group = coverage.class.find(({ type }) => hasCode(type, ['group']));
  const values = {
    insurer: toValue('Coverage.payor', findPartyName(payor[0], context)),
    memberId: toValue('The member ID', findMemberId(coverage)),
    groupNumber: toValue('The group number', group?.value),
    policyHolder: toValue('The policy holder', findPartyName(subscriber ?? policyHolder, context)),
    holderRelationship: toValue(
      'Coverage.relationship',
      getConceptText(relationship) ?? relationship?.coding[0]?.code,
    ),
  };
  return {
    type: 'coverage',
    patient: readPatientReference(context.resolveReference(coverage.beneficiary), context),
    order: coverage.order,
    demographics: context.readDemographics(values, context.warnings),
  };
}
