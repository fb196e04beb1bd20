import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '../cryptography';

export function createNativeCryptography(): Cryptography {
  return {
    createUuid: randomUUID,
    createKey: async () => (await AESEncryptionKey.generate()).encoded('hex'),
    async encrypt(plaintext, key) {
      const sealedData = await aesEncryptAsync(
        plaintext,
        await AESEncryptionKey.import(key, 'hex'),
      );
      return sealedData.combined();
    },
    async decrypt(encrypted, key) {
      const sealedData = AESSealedData.fromCombined(encrypted);
      return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key, 'hex'));
    },
  };
}
