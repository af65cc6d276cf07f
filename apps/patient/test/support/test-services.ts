import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { phoneIncomingLinks } from '../../phone/incoming-links';
import { phoneKeyboardLayout } from '../../phone/keyboard-layout';
import { createAuthStandIn } from './auth-stand-in';
import { API_URL } from './mock-api';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function createMemoryStore() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}

/** expo-crypto's Jest mock returns zero bytes and encrypts nothing. */
const nodeCryptography = {
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  generateKey: async () => randomBytes(32).toString('base64'),
  async encrypt(plaintext, key) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_LENGTH);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    const parts = [decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)), decipher.final()];
    return Buffer.concat(parts).toString();
  },
};

function createNetworkMonitor() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(isOnline);
    },
  };
}

/** One device. Render the app twice with the same services to test a restart. */
export function createTestServices(overrides = {}) {
  return {
    apiUrl: API_URL,
    linking: { prefixes: ['patientportal://'] },
    incomingLinks: phoneIncomingLinks,
    keyboardLayout: phoneKeyboardLayout,
    auth: createAuthStandIn(),
    secretStore: createMemoryStore(),
    keyValueStore: createMemoryStore(),
    cryptography: nodeCryptography,
    localization: {
      getLanguageTags: () => ['en-US'],
      subscribe: () => () => undefined,
      preferenceStore: createMemoryStore(),
    },
    networkMonitor: createNetworkMonitor(),
    fileSaver: { target: 'shareSheet' },
    ...overrides,
  };
}
