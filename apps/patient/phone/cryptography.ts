/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment -- expo-crypto types an imported key as the base class of AESEncryptionKey */
import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from 'expo-crypto';
import type { Cryptography } from '../src/ports/cryptography';

export const phoneCryptography: Cryptography = {
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },
  async encrypt(plaintext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },
  async decrypt(ciphertext, encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    // Despite its type, `fromCombined` accepts only bytes on Android.
    const sealedData = AESSealedData.fromCombined(toByteArray(ciphertext));
    const plaintext = await aesDecryptAsync(sealedData, key, { output: 'bytes' });
    return new TextDecoder().decode(plaintext);
  },
};
