export const OLDEST_NODE = '24.7';

/** @param {string} version As `node --version` prints it. */
export const isNewEnough = (version) =>
  /^v\d/.test(version) && version.localeCompare(`v${OLDEST_NODE}`, 'en', { numeric: true }) >= 0;
