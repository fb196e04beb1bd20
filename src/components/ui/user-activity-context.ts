import { createContext } from 'react';

/** Postpones the inactivity lock. Text inputs call it, because the keyboard sends no touches. */
export const UserActivityContext = createContext<() => void>(() => {});
