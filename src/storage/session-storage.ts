import type { Schemas } from '@/api/types';
import type { Dependencies } from '@/device/dependencies';

import { getDraftNamespace } from './draft-store';
import { createTaskQueue } from './task-queue';

const DEVICE_ID_KEY = 'device-id.v1';
const SESSION_KEY = 'session.v1';
const ADVISOR_IDS_KEY = 'advisor-ids.v1';

export interface StoredSession {
  advisor: Schemas['Advisor'];
  expiresAt: number;
  lastActivityAt: number;
  refreshToken: string;
  /** Null when only the biometric item holds the key, so that biometrics unlock the session. */
  cacheKey: string | null;
}

export interface BiometricSecrets {
  unlockSecret: string;
  cacheKey: string;
}

/** The session's items in the Keychain or Keystore. */
export interface SessionStorage {
  /** Returns this installation's random ID. Creating it deletes an earlier installation's items. */
  loadDeviceId(): Promise<string>;
  /** Records that the advisor has items on this phone, and returns whether they are new to it. */
  registerAdvisor(advisorId: string): Promise<boolean>;
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
  /** Prompts. Resolves with null when the phone's enrolled biometrics have changed. */
  loadBiometricSecrets(advisorId: string): Promise<BiometricSecrets | null>;
  /** Prompts. */
  saveBiometricSecrets(advisorId: string, secrets: BiometricSecrets): Promise<void>;
  deleteBiometricSecrets(advisorId: string): Promise<void>;
}

function getBiometricKey(advisorId: string): string {
  return `biometric-secrets.v1.${advisorId}`;
}

function parseItem<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}

export function createSessionStorage(dependencies: Dependencies): SessionStorage {
  const { biometrics, cryptography, keyValueStore, secureStore } = dependencies;
  // Otherwise a slow save could restore a deleted session.
  const enqueueTask = createTaskQueue();

  async function loadAdvisorIds(): Promise<string[]> {
    return parseItem<string[]>(await secureStore.getItem(ADVISOR_IDS_KEY)) ?? [];
  }

  /** The iOS Keychain outlives an installation, and expo-secure-store cannot list its items. */
  async function deleteAllItems(): Promise<void> {
    await secureStore.removeItem(SESSION_KEY);
    for (const advisorId of await loadAdvisorIds()) {
      await biometrics.removeItem(getBiometricKey(advisorId));
      await secureStore.removeItem(getDraftNamespace(advisorId));
    }
    await secureStore.removeItem(ADVISOR_IDS_KEY);
  }

  return {
    async loadDeviceId() {
      const storedDeviceId = await keyValueStore.getItem(DEVICE_ID_KEY);
      if (storedDeviceId) return storedDeviceId;
      await deleteAllItems();
      const deviceId = cryptography.createUuid();
      await keyValueStore.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
    async registerAdvisor(advisorId) {
      const advisorIds = await loadAdvisorIds();
      if (advisorIds.includes(advisorId)) return false;
      await secureStore.setItem(ADVISOR_IDS_KEY, JSON.stringify([...advisorIds, advisorId]));
      return true;
    },
    loadSession: async () => parseItem(await enqueueTask(() => secureStore.getItem(SESSION_KEY))),
    saveSession: (session) =>
      enqueueTask(() => secureStore.setItem(SESSION_KEY, JSON.stringify(session))),
    deleteSession: () => enqueueTask(() => secureStore.removeItem(SESSION_KEY)),
    loadBiometricSecrets: async (advisorId) =>
      parseItem(await biometrics.getItem(getBiometricKey(advisorId))),
    saveBiometricSecrets: (advisorId, secrets) =>
      biometrics.setItem(getBiometricKey(advisorId), JSON.stringify(secrets)),
    deleteBiometricSecrets: (advisorId) => biometrics.removeItem(getBiometricKey(advisorId)),
  };
}
