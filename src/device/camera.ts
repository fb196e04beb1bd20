export type Camera = unknown;
