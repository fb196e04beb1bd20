export interface Linking {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
