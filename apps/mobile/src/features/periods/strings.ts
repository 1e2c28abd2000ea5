import { defineStrings } from '../../platform/i18n';

export const usePeriodStrings = defineStrings('periods', {
  en: {
    current: 'This pay period',
    other: 'Pay period',
    choose: 'Choose a pay period',
    previous: 'Previous pay period',
    next: 'Next pay period',
    earlier: 'Show earlier periods',
    backToCurrent: 'Go to this pay period',
    payday: 'Payday {{day}}',
    empty: 'No shifts in this period yet.',
    emptyHelp: 'Shifts appear here as soon as your workplace records them.',
    tipsThrough: 'Tips through {{day}}',
    tipsThroughHelp: 'Your workplace sends tips in batches, so newer shifts aren’t here yet.',
  },
  es: {
    current: 'Este periodo de pago',
    other: 'Periodo de pago',
    choose: 'Elige un periodo',
    previous: 'Periodo anterior',
    next: 'Periodo siguiente',
    earlier: 'Ver periodos anteriores',
    backToCurrent: 'Ir al periodo actual',
    payday: 'Día de pago: {{day}}',
    empty: 'Aún no hay turnos en este periodo.',
    emptyHelp: 'Los turnos aparecen aquí en cuanto tu trabajo los registra.',
    tipsThrough: 'Propinas hasta el {{day}}',
    tipsThroughHelp: 'Tu trabajo envía las propinas por lotes, así que aún faltan los turnos más recientes.',
  },
});
