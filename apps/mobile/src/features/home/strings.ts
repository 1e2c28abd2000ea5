import { defineStrings } from '../../platform/i18n';

export const useHomeStrings = defineStrings('home', {
  en: {
    settings: 'Settings',
    left: {
      title: 'You no longer work at {{workplace}}',
      message: 'Your shifts, payouts and tax records stay here for you.',
    },
    widget: {
      today: 'Today',
      takeHome: 'Period take-home',
      chart: 'Earnings by day',
      payday: 'Next payday',
      available: 'Available for early access',
    },
    handle: {
      label: 'Move {{widget}}, {{place}} of {{total}}',
      moveUp: 'Move up',
      moveDown: 'Move down',
      moveToTop: 'Move to the top',
    },
    today: {
      noShift: 'No shift yet today.',
      tips_one: '{{count}} tip',
      tips_other: '{{count}} tips',
      lastTip: 'Last tip',
      newTip: 'New tip',
    },
    takeHome: {
      inProgress: '{{amount}} in progress',
      basis: 'Closed shifts, before tax.',
      received: 'Includes {{amount}} from teammates.',
      sent: 'You sent {{amount}} to teammates.',
    },
    chart: {
      weeks: 'Weekly totals',
      noShift: 'No shift',
      seeShifts_one: 'See the shift',
      seeShifts_other: 'See {{count}} shifts',
    },
    payday: {
      today: 'Today',
      in_one: 'Tomorrow',
      in_other: 'In {{count}} days',
      settled: '{{amount}} in tips on your paycheck',
      soFar: '{{amount}} in tips on your paycheck so far',
      covers: 'Pay period {{dates}}',
    },
    available: {
      take: 'Get paid early',
      free: 'Yours now, with no fee.',
      none: 'Card tips become available the day after a shift.',
      upcoming: '{{amount}} more on {{day}}.',
      blocked: 'Early access isn’t open right now. See why.',
      offline: 'You need a connection to move money.',
    },
  },
  es: {
    settings: 'Ajustes',
    left: {
      title: 'Ya no trabajas en {{workplace}}',
      message: 'Tus turnos, pagos y registros de impuestos siguen aquí.',
    },
    widget: {
      today: 'Hoy',
      takeHome: 'Ganado en el periodo',
      chart: 'Ganancias por día',
      payday: 'Próximo día de pago',
      available: 'Disponible para adelanto',
    },
    handle: {
      label: 'Mover {{widget}}, {{place}} de {{total}}',
      moveUp: 'Subir',
      moveDown: 'Bajar',
      moveToTop: 'Mover al principio',
    },
    today: {
      noShift: 'Aún no hay turno hoy.',
      tips_one: '{{count}} propina',
      tips_other: '{{count}} propinas',
      lastTip: 'Última',
      newTip: 'Propina nueva',
    },
    takeHome: {
      inProgress: '{{amount}} en curso',
      basis: 'Turnos cerrados, antes de impuestos.',
      received: 'Incluye {{amount}} de compañeros.',
      sent: 'Enviaste {{amount}} a compañeros.',
    },
    chart: {
      weeks: 'Totales por semana',
      noShift: 'Sin turno',
      seeShifts_one: 'Ver el turno',
      seeShifts_other: 'Ver {{count}} turnos',
    },
    payday: {
      today: 'Hoy',
      in_one: 'Mañana',
      in_other: 'En {{count}} días',
      settled: '{{amount}} de propinas en tu cheque',
      soFar: '{{amount}} en tu cheque hasta ahora',
      covers: 'Periodo: {{dates}}',
    },
    available: {
      take: 'Cobrar antes',
      free: 'Tuyo ahora, sin comisión.',
      none: 'Las propinas con tarjeta están disponibles el día después del turno.',
      upcoming: '{{amount}} más el {{day}}.',
      blocked: 'Los adelantos no están disponibles ahora. Mira por qué.',
      offline: 'Necesitas conexión para mover dinero.',
    },
  },
});
