import { onTestFinished } from 'vitest';
import { NEW_PASSWORD, receiveCode, requestPasswordReset, verifyEmail } from '../support/account';
import { createEmail, PASSWORD } from '../support/factories';
import {
  createSiblingCode,
  createUsedCode,
  defineAccountCommandCase,
  definePatientCaseType,
  definePublicCase,
  defineStaffCaseType,
} from './case-builders';

const NO_PATIENT_DATA = { hasPatientData: false };

/** The victim and the intruders are shared, and other cases need them signed in and unchanged. */
async function restoreAccountsAfterTest(api) {
  const backups = await api.queryRows(`select from pg_namespace where nspname = 'backup'`);
  if (backups.length > 0) return;
  await api.queryRows(`
    create schema backup;
    create table backup.accounts as table accounts;
    create table backup.grants as table grants;
    create table backup.sessions as table sessions`);
  onTestFinished(() =>
    api.queryRows(`
      update accounts
        set password_hash = saved.password_hash, email_verified_at = saved.email_verified_at,
          deleted_at = saved.deleted_at
        from backup.accounts saved where saved.id = accounts.id;
      update grants set revoked_at = saved.revoked_at
        from backup.grants saved where saved.id = grants.id;
      insert into sessions table backup.sessions on conflict do nothing;
      delete from rate_limits;
      drop schema backup cascade`),
  );
}

function defineRequest(buildBody) {
  return async (victim) => {
    await restoreAccountsAfterTest(victim.api);
    return { body: await buildBody(victim) };
  };
}

/** `defineCaseType` takes the status that another user of the same kind receives. */
function defineSharedCases(pathPrefix, getUser, defineCaseType) {
  const buildResetRequest = (overrides) =>
    defineRequest(async (victim) => {
      await verifyEmail(victim.api, getUser(victim), pathPrefix);
      const reset = await requestPasswordReset(victim.api, getUser(victim).email, pathPrefix);
      return { ...reset, ...overrides };
    });
  const buildConfirmRequest = defineRequest(async (victim) => {
    const { email, post } = getUser(victim);
    await post(`${pathPrefix}/account/email/send-code`);
    return { email, code: await receiveCode(victim.api, email) };
  });
  const buildSignOutRequest = defineRequest(async (victim) => {
    const { email, get } = getUser(victim);
    await victim.api.createClient().post(`${pathPrefix}/auth/login`, { email, password: PASSWORD });
    const { items } = await get(`${pathPrefix}/account/sessions`);
    return { currentPassword: PASSWORD, sessionId: items.find((item) => !item.isCurrent).id };
  });

  return {
    [`POST ${pathPrefix}/auth/password-reset/send-code`]: definePublicCase(
      204,
      defineRequest((victim) => ({ email: getUser(victim).email })),
      NO_PATIENT_DATA,
    ),
    [`POST ${pathPrefix}/auth/password-reset`]: definePublicCase(422, buildResetRequest(), {
      buildIntruderRequest: buildResetRequest({ code: 'AAAA-AAAA' }),
    }),
    [`GET ${pathPrefix}/account`]: defineCaseType(200)(),
    [`POST ${pathPrefix}/account/email/send-code`]: defineCaseType(204)(
      defineRequest(() => undefined),
      NO_PATIENT_DATA,
    ),
    [`POST ${pathPrefix}/account/new-email/send-code`]: defineCaseType(204)(
      defineRequest(() => ({ newEmail: createEmail(), currentPassword: PASSWORD })),
      NO_PATIENT_DATA,
    ),
    [`POST ${pathPrefix}/account/email/confirm`]: defineCaseType(422)(buildConfirmRequest),
    [`GET ${pathPrefix}/account/sessions`]: defineCaseType(200)(undefined, NO_PATIENT_DATA),
    [`POST ${pathPrefix}/account/sessions/end`]: defineCaseType(204)(buildSignOutRequest),
  };
}

const buildSignUpCodeRequest = (createCode) =>
  defineRequest(async (victim) => ({
    email: victim.account.email,
    inviteCode: await createCode(victim),
  }));

export const ACCOUNT_CASES = {
  ...defineSharedCases(
    '',
    ({ account }) => account,
    (status) => definePatientCaseType(status, status),
  ),
  ...defineSharedCases('/staff', ({ manager }) => manager, defineStaffCaseType),
  'POST /auth/signup/send-code': definePublicCase(422, buildSignUpCodeRequest(createSiblingCode), {
    ...NO_PATIENT_DATA,
    buildIntruderRequest: buildSignUpCodeRequest(createUsedCode),
  }),
  'POST /account/password': defineAccountCommandCase(
    defineRequest(() => ({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD })),
  ),
  // With the right password, `otherFamily` would revoke its own grant in the victim's practice.
  'POST /account/delete': definePatientCaseType(422, 422)(
    defineRequest(() => ({ currentPassword: PASSWORD })),
    { buildIntruderRequest: defineRequest(() => ({ currentPassword: 'a guess' })) },
  ),
};
