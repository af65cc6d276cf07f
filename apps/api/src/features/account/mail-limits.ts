import type { Services } from '../../services';

interface MailRequest {
  email: string;
  /** An account id, the hash of an invite code or, for a reset, the address itself. */
  requester: string;
  clientAddress: string;
}

/** Throws past a limit. It counts the same whether or not `email` has an account. */
export async function countMailRequest(
  { guessLimiter }: Pick<Services, 'guessLimiter'>,
  { email, requester, clientAddress }: MailRequest,
): Promise<void> {
  const limits = [
    { key: ['mail-requester', requester, clientAddress], maxFailures: 5 },
    // Higher, so that someone on one other address cannot use up the owner's requests.
    { key: ['mail-recipient', email], maxFailures: 15 },
    { key: ['mail-client', clientAddress], maxFailures: 150 },
  ];
  // The limiter counts each result of undefined.
  await guessLimiter.checkGuess(limits, () => Promise.resolve(undefined));
}
