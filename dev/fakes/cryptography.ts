import { gcm } from '@noble/ciphers/aes';
import { bytesToHex, hexToBytes } from '@noble/ciphers/utils';
import { managedNonce, randomBytes } from '@noble/ciphers/webcrypto';

import type { Cryptography } from '@/device/cryptography';

const createCipher = managedNonce(gcm);

/** Real AES-GCM in JavaScript, with expo-crypto's byte layout. */
export function createFakeCryptography(): Cryptography {
  return {
    createUuid: () => crypto.randomUUID(),
    createKey: async () => bytesToHex(randomBytes(32)),
    encrypt: async (plaintext, key) => createCipher(hexToBytes(key)).encrypt(plaintext),
    decrypt: async (encrypted, key) => createCipher(hexToBytes(key)).decrypt(encrypted),
  };
}
