import type { Subscribe } from './subscription';

/** Whether the app is in the foreground. A system prompt also makes it inactive. */
export interface Lifecycle {
  isActive(): boolean;
  subscribe: Subscribe<boolean>;
}
