import { create } from 'zustand';

/** What was just done, for Settings to confirm once the form has closed. */
export const useDone = create<{ what?: 'help' | 'password' | 'others' }>(() => ({}));
export const setDone = (what?: 'help' | 'password' | 'others') => useDone.setState({ what });
