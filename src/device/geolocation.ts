export type Geolocation = unknown;
