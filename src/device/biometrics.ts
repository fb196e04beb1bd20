export type Biometrics = unknown;
