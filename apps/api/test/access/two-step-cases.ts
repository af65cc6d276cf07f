import { onTestFinished } from 'vitest';
import { createStaffMember } from '../support/factories';
import { enrollTwoStep, generateCode, PASSWORD_BODY } from '../support/two-step';
import {
  defineAccountCase,
  definePatientCaseType,
  defineStaffCaseType,
  defineStaffItemCase,
} from './case-builders';

/** The victim is shared, and other cases sign in as it without a code. */
function disableAfterTest(api, { session }) {
  onTestFinished(() =>
    api.queryRows('delete from two_step_credentials where account_id = $1', [session.user.id]),
  );
}

/** `defineCaseType` takes the status that another user of the same kind receives. */
function defineEnrollmentCases(pathPrefix, getUser, defineCaseType) {
  async function buildEnableRequest(victim) {
    const setup = await getUser(victim).post(`${pathPrefix}/two-step/setup`, PASSWORD_BODY);
    disableAfterTest(victim.api, getUser(victim));
    return { body: { setupToken: setup.setupToken, code: generateCode(victim.api, setup.secret) } };
  }
  async function buildEnrolledRequest(victim) {
    await enrollTwoStep(victim.api, getUser(victim), pathPrefix);
    disableAfterTest(victim.api, getUser(victim));
    return { body: PASSWORD_BODY };
  }
  return {
    [`POST ${pathPrefix}/two-step/setup`]: defineCaseType(200)(() => ({ body: PASSWORD_BODY }), {
      hasPatientData: false,
    }),
    [`POST ${pathPrefix}/two-step/enable`]: defineCaseType(422)(buildEnableRequest),
    [`POST ${pathPrefix}/two-step/disable`]: defineCaseType(409)(buildEnrolledRequest),
    [`POST ${pathPrefix}/two-step/recovery-codes`]: defineCaseType(409)(buildEnrolledRequest),
  };
}

export const TWO_STEP_CASES = {
  'GET /two-step': defineAccountCase(() => ({}), { hasPatientData: false }),
  ...defineEnrollmentCases(
    '',
    ({ account }) => account,
    (status) => definePatientCaseType(status, status),
  ),
  ...defineEnrollmentCases('/staff', ({ manager }) => manager, defineStaffCaseType),
  'POST /staff/members/{id}/reset-two-step': defineStaffItemCase(async ({ api, clinic }) => {
    const member = await createStaffMember(clinic);
    await enrollTwoStep(api, member, '/staff');
    return { params: { id: member.session.user.id }, body: { expectedVersion: 1 } };
  }),
};
