import type { ImportField, ImportKind } from '@portal/domain';

// Headers as `toKeyword` writes them. Where a file has several for one field, the earliest wins.

function expandHeaders(names: string, prefixes = ['']): string[] {
  return names.split(/\s+/).flatMap((name) => prefixes.map((prefix) => prefix + name));
}

const PATIENT = ['patient', 'pt', 'pat', 'client', ''];
const CONTACT = [...PATIENT, 'home', 'primary', 'mailing', 'address'];
const INSURANCE = ['primaryinsurance', 'primaryins', 'primary', 'insurance', 'ins', ''];
const PROVIDER =
  expandHeaders(`appointmentprovider apptprovider renderingprovider schedulingprovider
  provider practitioner physician doctor clinician attending`);
const VISIT = ['appointment', 'appt', 'visit', 'encounter', 'scheduled', ''];

const FIRST_NAME = 'firstname first givenname given forename fname legalfirstname';
const LAST_NAME = 'lastname last familyname family surname lname legallastname';
const PATIENT_IDS = expandHeaders('patientid ptid patid pid clientid personid');
const PROVIDER_IDS = expandHeaders('id', PROVIDER);
const PROVIDER_NAMES = [...expandHeaders('name fullname', PROVIDER), ...PROVIDER];
const NPIS = expandHeaders('npi npinumber nationalprovideridentifier', [...PROVIDER, '']);

const PATIENT_IDENTITY = {
  recordNumber: expandHeaders(
    `mrn mrnumber medicalrecordnumber medrecnumber medicalrecord recordnumber recordno chartnumber
    chartno chartid chart patientnumber accountnumber acctnumber`,
    PATIENT,
  ),
  firstName: expandHeaders(FIRST_NAME, PATIENT),
  lastName: expandHeaders(LAST_NAME, PATIENT),
  fullName: [...expandHeaders('fullname name namelastfirst', PATIENT), 'patient', 'client'],
  dateOfBirth: expandHeaders('dateofbirth dob birthdate birthday birthdt born', PATIENT),
};

/** `reason` has no entry: guardians see it, so it is imported only by an explicit mapping. */
export const HEADER_NAMES: Record<ImportKind, Partial<Record<ImportField, string[]>>> = {
  patients: {
    ...PATIENT_IDENTITY,
    recordNumber: [...PATIENT_IDENTITY.recordNumber, ...PATIENT_IDS, 'id'],
    sourceId: ['sourceid', ...PATIENT_IDS, 'id', 'externalid'],
    deceased: expandHeaders(
      'deceased isdeceased deceasedflag deathdate dateofdeath deceaseddate dod status',
      PATIENT,
    ),
    line1: expandHeaders(
      'addressline1 address1 streetaddress streetaddress1 street1 street addr1 line1 address',
      CONTACT,
    ),
    line2: expandHeaders('addressline2 address2 streetaddress2 street2 addr2 line2 apt', CONTACT),
    city: expandHeaders('city town suburb', CONTACT),
    region: expandHeaders('state province stateprovince region st', CONTACT),
    postalCode: expandHeaders('zip zipcode postalcode postcode zippostalcode', CONTACT),
    phone: expandHeaders(
      `phone phonenumber mobilephone cellphone mobile mobilenumber cell telephone tel phone1
      homephone contactnumber`,
      CONTACT,
    ),
    email: expandHeaders('email emailaddress', CONTACT),
    insurer: expandHeaders(
      `insurer insurance insurancename insurancecompany insurancecarrier insuranceprovider payer
      payername payor carrier insuranceplan planname`,
      INSURANCE,
    ),
    memberId: expandHeaders(
      'memberid membernumber subscriberid policynumber policyid insuranceid',
      INSURANCE,
    ),
    groupNumber: expandHeaders('groupnumber groupid insurancegroup', INSURANCE),
    policyHolder: expandHeaders(
      'policyholder policyholdername subscribername subscriber insuredname',
      INSURANCE,
    ),
    holderRelationship: expandHeaders(
      `holderrelationship policyholderrelationship relationshiptoinsured relationshiptosubscriber
      subscriberrelationship`,
      INSURANCE,
    ),
  },
  providers: {
    sourceId: ['sourceid', ...PROVIDER_IDS, 'id', 'externalid'],
    npi: NPIS,
    name: [...PROVIDER_NAMES, 'fullname', 'displayname', 'name'],
    firstName: expandHeaders(FIRST_NAME, [...PROVIDER, '']),
    lastName: expandHeaders(LAST_NAME, [...PROVIDER, '']),
    specialty: expandHeaders('specialty speciality specialization', ['primary', ...PROVIDER, '']),
    active: expandHeaders('active isactive status', [...PROVIDER, '']),
  },
  appointments: {
    ...PATIENT_IDENTITY,
    sourceId: [
      ...expandHeaders('sourceid appointmentnumber apptnumber bookingid csn'),
      ...expandHeaders('id', VISIT),
    ],
    patientSourceId: ['patientsourceid', ...PATIENT_IDS],
    providerSourceId: ['providersourceid', ...PROVIDER_IDS],
    npi: NPIS,
    providerName: [...PROVIDER_NAMES, 'seenby', 'resourcename', 'resource'],
    startsAt: expandHeaders('startsat start startdatetime datetime dateandtime', VISIT),
    date: expandHeaders('date startdate dateofservice servicedate dos', VISIT),
    time: expandHeaders('starttime time begintime', VISIT),
    endsAt: expandHeaders('endsat end enddatetime endtime stop stoptime', VISIT),
    durationMinutes: expandHeaders(
      'durationminutes durationmins durationmin duration lengthminutes lengthmin length minutes mins',
      VISIT,
    ),
    status: expandHeaders('status', VISIT),
    visitType: expandHeaders('modality mode type class', VISIT),
  },
};
