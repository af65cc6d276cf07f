/** AES-256-GCM. A key is base64, and so is a ciphertext: nonce, encrypted UTF-8 and tag. */
export interface Cryptography {
  getRandomBytes: (byteCount: number) => Uint8Array;
  generateKey(): Promise<string>;
  encrypt(plaintext: string, key: string): Promise<string>;
  /** Rejects when the ciphertext was altered or made with another key. */
  decrypt(ciphertext: string, key: string): Promise<string>;
}
