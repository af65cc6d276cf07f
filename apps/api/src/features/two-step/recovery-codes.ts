import { formatInGroups, INVITE_CODE_ALPHABET } from '@portal/domain';
import { customAlphabet } from 'nanoid';
import { hashSha256 } from '../../access/secrets';

const RECOVERY_CODE_COUNT = 10;

// 118 bits cannot be enumerated, so the hash needs no key and survives a change of APP_SECRET.
const createRecoveryCode = customAlphabet(INVITE_CODE_ALPHABET, 24);

export function createRecoveryCodes() {
  const codes = Array.from({ length: RECOVERY_CODE_COUNT }, () => createRecoveryCode());
  return {
    recoveryCodes: codes.map((code) => formatInGroups(code, '-')),
    recoveryCodeHashes: codes.map(hashSha256),
  };
}
