import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import type { Cryptography } from '@portal/patient/src/ports/cryptography';
import { fromByteArray, toByteArray } from 'base64-js';

// Not Web Crypto, which is absent on plain HTTP, as when a phone opens a development server.
const createCipher = (key: string) => managedNonce(gcm)(toByteArray(key));

export const browserCryptography: Cryptography = {
  getRandomBytes: randomBytes,
  generateKey: () => Promise.resolve(fromByteArray(randomBytes(32))),
  encrypt(plaintext, key) {
    const ciphertext = createCipher(key).encrypt(new TextEncoder().encode(plaintext));
    return Promise.resolve(fromByteArray(ciphertext));
  },
  decrypt: (ciphertext, key) =>
    new Promise((resolve) => {
      resolve(new TextDecoder().decode(createCipher(key).decrypt(toByteArray(ciphertext))));
    }),
};
