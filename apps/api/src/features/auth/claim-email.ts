import { DEFAULT_LANGUAGE, type SignUp, type SignUpCodeRequest } from '@portal/domain';
import type { Services } from '../../services';
import { enqueueAccountMail } from '../account/account-mail';
import { enqueueEmailCode, type StoredEmailCode, verifyEmailCode } from '../account/email-codes';
import { countMailRequest } from '../account/mail-limits';
import { assertInviteValid } from '../patients/redeem-invite';
import { createEmailTakenError, findEmailHolders, isEmailHeld } from './accounts';

// A mailbox's owner can create a new account beside one that never verified the address. The
// older account may be a stranger's, so it keeps its password, sessions and charts.

type ClaimServices = Pick<Services, 'db' | 'clock' | 'guessLimiter' | 'hashInviteCode'>;

export async function requestSignUpCode(
  services: ClaimServices,
  { email, inviteCode, language = DEFAULT_LANGUAGE }: SignUpCodeRequest,
  clientAddress: string,
): Promise<void> {
  const { db } = services;
  const now = services.clock.now();
  const codeHash = services.hashInviteCode(inviteCode);
  await assertInviteValid(services, { codeHash, guesser: email, clientAddress, now });
  await countMailRequest(services, { email, requester: codeHash, clientAddress });

  const { verifiedId, unverifiedId } = await findEmailHolders(db, 'patient', email);
  if (verifiedId === undefined) {
    const target = { accountId: unverifiedId, purpose: 'claim_email', email, language } as const;
    await enqueueEmailCode(db, target, now);
  } else {
    await enqueueAccountMail(db, { accountId: verifiedId, kind: 'sign_up_repeated' });
  }
}

/** Throws unless `email` is free or `emailCode` proves it. Returns that code, to be consumed. */
export async function verifySignUpEmail(
  services: ClaimServices,
  { email, emailCode, inviteCode }: SignUp,
  clientAddress: string,
): Promise<StoredEmailCode | undefined> {
  if (emailCode !== undefined) {
    const { unverifiedId } = await findEmailHolders(services.db, 'patient', email);
    const target = { accountId: unverifiedId, purpose: 'claim_email', email } as const;
    return verifyEmailCode(services, target, emailCode, clientAddress);
  }

  // A refusal leaves the invite unused, so without a limit one invite could test any address.
  const limits = [{ key: ['sign-up-email', inviteCode], maxFailures: 10 }];
  const freeEmail = await services.guessLimiter.checkGuess(limits, async () =>
    (await isEmailHeld(services.db, 'patient', email)) ? undefined : email,
  );
  if (freeEmail === undefined) throw createEmailTakenError();
  return undefined;
}
