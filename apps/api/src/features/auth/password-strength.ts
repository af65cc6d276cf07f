import { InvalidInputError } from '../../http/api-error';

/** zxcvbn scores a password below 2 when about a million guesses find it. */
const MIN_SCORE = 2;

/** Refuses listed passwords, their simple variants, repeats, sequences and keyboard rows. */
export async function assertUncommonPassword(field: string, password: string): Promise<void> {
  // Imported on demand, because the list takes time to load and few requests need it.
  const { passwordEstimator } = await import('./password-estimator');
  if (passwordEstimator.check(password).score < MIN_SCORE) {
    throw new InvalidInputError([{ field, code: 'common_password' }]);
  }
}
