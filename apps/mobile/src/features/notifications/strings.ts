import { defineStrings } from '../../platform/i18n';

export const useNotificationStrings = defineStrings('notifications', {
  en: { channel: 'Tips and payouts', dismiss: 'Dismiss' },
  es: { channel: 'Propinas y pagos', dismiss: 'Descartar' },
});
