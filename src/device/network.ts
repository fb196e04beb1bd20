import type { Subscribe } from './subscription';

export interface Network {
  isConnected(): Promise<boolean>;
  subscribe: Subscribe<boolean>;
}
