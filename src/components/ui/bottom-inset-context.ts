import { createContext } from 'react';

/** The safe-area padding at the bottom of a screen's body. It is 0 above a footer or the tab bar. */
export const BottomInsetContext = createContext(0);
