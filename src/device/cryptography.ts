export interface Cryptography {
  createUuid(): string;
  /** Returns a random 256-bit key as 64 hexadecimal digits. */
  createKey(): Promise<string>;
  /** AES-GCM. Returns the nonce, ciphertext and tag in one array. */
  encrypt(plaintext: Uint8Array, key: string): Promise<Uint8Array>;
  /** Rejects when `key` is wrong or `encrypted` was altered. */
  decrypt(encrypted: Uint8Array, key: string): Promise<Uint8Array>;
}
