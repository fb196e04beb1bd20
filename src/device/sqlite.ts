export type Sqlite = unknown;
