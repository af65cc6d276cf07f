import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';

/** AES-256-GCM. `ownerId` is associated data, so a ciphertext decrypts only for that owner. */
export interface Cipher {
  encrypt(plaintext: string, ownerId: string): string;
  /** Returns undefined for an altered ciphertext, another `ownerId` or another key. */
  decrypt(ciphertext: string, ownerId: string): string | undefined;
}

export function createCipher(key: Buffer): Cipher {
  const createOwnerCipher = (ownerId: string) => managedNonce(gcm)(key, Buffer.from(ownerId));
  return {
    encrypt: (plaintext, ownerId) =>
      Buffer.from(createOwnerCipher(ownerId).encrypt(Buffer.from(plaintext))).toString('base64url'),
    decrypt(ciphertext, ownerId) {
      try {
        const bytes = createOwnerCipher(ownerId).decrypt(Buffer.from(ciphertext, 'base64url'));
        return Buffer.from(bytes).toString();
      } catch {
        return undefined;
      }
    },
  };
}
