import type * as phone from './notifier';

/** No tray, so notifications are shown in the page. */
export const notifier: typeof phone.notifier = {
  askPermission: async () => false,
  pushToken: async () => null,
  async show() {},
  async remove() {},
  async forget() {},
  onTap: () => () => {},
};
