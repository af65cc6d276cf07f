import { and, arrayContains, eq, lt, sql } from 'drizzle-orm';
import { recordAccountEvent } from '../../access/audit';
import type { ActorContext } from '../../access/scopes';
import { hashSha256 } from '../../access/secrets';
import type { Database } from '../../db/database';
import { twoStepCredentials } from '../../db/schema/two-step';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { enqueueAccountMail } from '../account/account-mail';
import type { Cipher } from './cipher';
import { getTwoStepStatus } from './queries';
import { findTimeStep } from './totp';

const MAX_CODE_FAILURES = 5;

type CodeMatch =
  { type: 'notRequired' } | { type: 'totp'; timeStep: number } | { type: 'recovery'; hash: string };

function createCodeRequiredError(): ApiError {
  return new ApiError('code_required', 'Send the same request again with a two-step code.');
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_two_step_code', 'code is incorrect, expired or already used.');
}

function matchCode(
  cipher: Cipher,
  credential: typeof twoStepCredentials.$inferSelect,
  code: string,
  now: Date,
): CodeMatch | undefined {
  const hash = hashSha256(code);
  if (credential.recoveryCodeHashes.includes(hash)) return { type: 'recovery', hash };

  const secret = cipher.decrypt(credential.encryptedSecret, credential.accountId);
  if (secret === undefined) return undefined;
  const timeStep = findTimeStep(secret, code, now);
  if (timeStep === undefined || timeStep <= credential.lastUsedTimeStep) return undefined;
  return { type: 'totp', timeStep };
}

/** Call this only after the password is verified, and pass the result to `consumeSignInCode`. */
export async function verifySignInCode(
  { db, guessLimiter, twoStepCipher }: Pick<Services, 'db' | 'guessLimiter' | 'twoStepCipher'>,
  context: ActorContext,
  code: string | undefined,
): Promise<CodeMatch> {
  const [credential] = await db
    .select()
    .from(twoStepCredentials)
    .where(eq(twoStepCredentials.accountId, context.actor.id));
  if (!credential) return { type: 'notRequired' };
  if (code === undefined) throw createCodeRequiredError();

  const limits = [{ key: ['two-step-code', context.actor.id], maxFailures: MAX_CODE_FAILURES }];
  const match = await guessLimiter.checkGuess(limits, () =>
    Promise.resolve(matchCode(twoStepCipher, credential, code, context.now)),
  );
  if (match) return match;
  await recordAccountEvent(db, context, 'account.signInFailed');
  throw createInvalidCodeError();
}

async function consumeTimeStep(transaction: Database, { actor }: ActorContext, timeStep: number) {
  const { accountId, lastUsedTimeStep } = twoStepCredentials;
  const { rowCount } = await transaction
    .update(twoStepCredentials)
    .set({ lastUsedTimeStep: timeStep })
    .where(and(eq(accountId, actor.id), lt(lastUsedTimeStep, timeStep)));
  if (!rowCount) throw createInvalidCodeError();
}

async function consumeRecoveryCode(transaction: Database, context: ActorContext, hash: string) {
  const { accountId, recoveryCodeHashes } = twoStepCredentials;
  const { rowCount } = await transaction
    .update(twoStepCredentials)
    .set({ recoveryCodeHashes: sql`array_remove(${recoveryCodeHashes}, ${hash})` })
    .where(and(eq(accountId, context.actor.id), arrayContains(recoveryCodeHashes, [hash])));
  if (!rowCount) throw createInvalidCodeError();
  await recordAccountEvent(transaction, context, 'account.useRecoveryCode');
  await enqueueAccountMail(transaction, {
    accountId: context.actor.id,
    kind: 'recovery_code_used',
  });
}

/**
 * Call this in the transaction that starts the session. Each branch checks `match` again, so of
 * concurrent sign-ins with one code exactly one succeeds.
 */
export async function consumeSignInCode(
  transaction: Database,
  context: ActorContext,
  match: CodeMatch,
): Promise<void> {
  if (match.type === 'totp') return consumeTimeStep(transaction, context, match.timeStep);
  if (match.type === 'recovery') return consumeRecoveryCode(transaction, context, match.hash);
  if ((await getTwoStepStatus(transaction, context)).enabled) throw createCodeRequiredError();
}
