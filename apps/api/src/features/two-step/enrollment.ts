import type {
  Reauthentication,
  RecoveryCodes,
  TwoStepConfirmation,
  TwoStepSetup,
} from '@portal/domain';
import { eq } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import { createUnauthenticatedError } from '../../access/credentials';
import type { AccountScope, StaffSessionScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { twoStepCredentials } from '../../db/schema/two-step';
import { ApiError } from '../../http/api-error';
import { getAccessTopic } from '../../live/topics';
import type { Services } from '../../services';
import { enqueueAccountMail } from '../account/account-mail';
import { isOtherSession } from '../account/signed-in-devices';
import { getAccount, lockAccount } from '../auth/accounts';
import { assertCurrentPassword } from '../auth/current-password';
import { getTwoStepStatus } from './queries';
import { createRecoveryCodes } from './recovery-codes';
import { createSetupToken, readSetupSecret } from './setup-token';
import { createTotpSecret, findTimeStep } from './totp';

export type SessionScope = AccountScope | StaffSessionScope;
type EnrollmentServices = Pick<Services, 'db' | 'live' | 'guessLimiter' | 'twoStepCipher'>;

function createAlreadyEnabledError(): ApiError {
  return new ApiError('two_step_already_enabled', 'Two-step sign-in is already enabled.');
}

function createNotEnabledError(): ApiError {
  return new ApiError('two_step_not_enabled', 'Two-step sign-in is not enabled.');
}

/** Locks the account first, so that a concurrent sign-in or password change commits before. */
async function endOtherSessions(transaction: Database, scope: SessionScope) {
  await lockAccount(transaction, scope.actor.id);
  const ownSessionCount = await transaction.$count(sessions, eq(sessions.id, scope.sessionId));
  if (ownSessionCount === 0) throw createUnauthenticatedError();
  await transaction.delete(sessions).where(isOtherSession(scope));
}

/** Stores nothing, so an abandoned setup cannot lock the account. */
export async function startSetup(
  services: EnrollmentServices,
  scope: SessionScope,
  { currentPassword }: Reauthentication,
): Promise<TwoStepSetup> {
  await assertCurrentPassword(services, scope, currentPassword);
  if ((await getTwoStepStatus(services.db, scope)).enabled) throw createAlreadyEnabledError();
  const { secret, uri } = createTotpSecret(await getAccount(services.db, scope.actor.id));
  return { secret, uri, setupToken: createSetupToken(services.twoStepCipher, scope, secret) };
}

export async function enableTwoStep(
  { db, live, twoStepCipher }: EnrollmentServices,
  scope: SessionScope,
  { setupToken, code }: TwoStepConfirmation,
): Promise<RecoveryCodes> {
  const accountId = scope.actor.id;
  const secret = readSetupSecret(twoStepCipher, scope, setupToken);
  // Not rate-limited: whoever holds setupToken received the secret with it.
  const lastUsedTimeStep = findTimeStep(secret, code, scope.now);
  if (lastUsedTimeStep === undefined) {
    throw new ApiError('wrong_setup_code', 'code does not match the secret of setupToken.');
  }

  const encryptedSecret = twoStepCipher.encrypt(secret, accountId);
  const { recoveryCodes, recoveryCodeHashes } = createRecoveryCodes();
  await db.transaction(async (transaction) => {
    await endOtherSessions(transaction, scope);
    const { rowCount } = await transaction
      .insert(twoStepCredentials)
      .values({ accountId, encryptedSecret, lastUsedTimeStep, recoveryCodeHashes })
      .onConflictDoNothing();
    if (!rowCount) throw createAlreadyEnabledError();
    await recordAccountEvent(transaction, scope, 'account.enableTwoStep');
    await enqueueAccountMail(transaction, { accountId, kind: 'two_step_enabled' });
  });
  live.publish(getAccessTopic(accountId));
  return { recoveryCodes };
}

export async function disableTwoStep(
  services: EnrollmentServices,
  scope: SessionScope,
  { currentPassword }: Reauthentication,
): Promise<void> {
  const accountId = scope.actor.id;
  await assertCurrentPassword(services, scope, currentPassword);
  await services.db.transaction(async (transaction) => {
    await endOtherSessions(transaction, scope);
    await deleteCredential(transaction, accountId);
    await recordAccountEvent(transaction, scope, 'account.disableTwoStep');
  });
  services.live.publish(getAccessTopic(accountId));
}

/** Deletes the secret and the recovery codes, and notifies the account. */
export async function deleteCredential(transaction: Database, accountId: string): Promise<void> {
  const { rowCount } = await transaction
    .delete(twoStepCredentials)
    .where(eq(twoStepCredentials.accountId, accountId));
  if (!rowCount) throw createNotEnabledError();
  await enqueueAccountMail(transaction, { accountId, kind: 'two_step_disabled' });
}

export async function replaceRecoveryCodes(
  services: EnrollmentServices,
  scope: SessionScope,
  { currentPassword }: Reauthentication,
): Promise<RecoveryCodes> {
  const accountId = scope.actor.id;
  await assertCurrentPassword(services, scope, currentPassword);
  const { recoveryCodes, recoveryCodeHashes } = createRecoveryCodes();
  await services.db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(twoStepCredentials)
      .set({ recoveryCodeHashes })
      .where(eq(twoStepCredentials.accountId, accountId));
    if (!rowCount) throw createNotEnabledError();
    await recordAccountEvent(transaction, scope, 'account.replaceRecoveryCodes');
    await enqueueAccountMail(transaction, { accountId, kind: 'recovery_codes_replaced' });
  });
  return { recoveryCodes };
}
