export type OpenSocket = unknown;
