export type ImageEditor = unknown;
