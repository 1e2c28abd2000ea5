export { SignedInLayout as default } from '../../features/launch/SignedInLayout';

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
