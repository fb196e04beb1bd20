/** What an unlocked session holds in memory. */
export interface SessionSecrets {
  /** Null after an offline unlock, until the server answers. */
  accessToken: string | null;
  refreshToken: string;
  /** Null when biometrics cannot unlock this session. */
  unlockSecret: string | null;
  cacheKey: string;
}

/** Holds the session's secrets outside the Redux state. */
export class Credentials {
  /** Null while locked or signed out. */
  secrets: SessionSecrets | null = null;
  /** Increases at each sign-in, lock, unlock and sign-out, which identifies a late response. */
  generation = 0;

  replaceSecrets(secrets: SessionSecrets | null): void {
    this.secrets = secrets;
    this.generation += 1;
  }
}

export function createBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}
