/** Paths are relative to the app's document directory, which iOS moves on an update. */
export interface FileStore {
  /** Rejects when there is no such file. */
  readFile(path: string): Promise<Uint8Array>;
  /** Creates the file's directories too. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when there is no such file. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when there is no such directory. */
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the unencrypted files that the camera and the image editor write. */
  clearPhotoCache(): Promise<void>;
}
