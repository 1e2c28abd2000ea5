import { defineStrings } from '../../platform/i18n';

export const useTabStrings = defineStrings('tabs', {
  en: { index: 'Home', shifts: 'Shifts', money: 'Money', rules: 'Rules' },
  es: { index: 'Inicio', shifts: 'Turnos', money: 'Dinero', rules: 'Reglas' },
});
