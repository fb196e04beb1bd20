import type { components } from './schema';

/** The server's bodies by name, generated from `server/openapi.json`. */
export type Schemas = components['schemas'];
