import { createContext } from 'react';

/** True behind the lock. A modal floats above everything, so it must hide itself. */
export const Concealed = createContext(false);
