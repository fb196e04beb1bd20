export type FileStore = unknown;
