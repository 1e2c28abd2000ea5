import type * as phone from './app-switcher';

/** A page has no say in the browser's previews. */
export const hideFromAppSwitcher: typeof phone.hideFromAppSwitcher = () => () => {};
