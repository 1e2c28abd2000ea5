import { defineStrings } from '../../platform/i18n';

export const useRuleStrings = defineStrings('rules', {
  en: {
    title: 'Rules',
    intro: 'How {{workplace}} pools and shares tips, in the order the rules apply.',
    type: { pool: 'Tip pool', share: 'Tip-out' },
    basis: {
      hours: 'Split by hours worked.',
      points: 'Split by each role’s points.',
      percentOfSales: 'A percentage of sales.',
      percentOfTips: 'A percentage of tips.',
    },
    basisWithPercent: {
      hours: '{{percent}}% of tips, split by hours worked.',
      points: '{{percent}}% of tips, split by each role’s points.',
      percentOfSales: '{{percent}}% of sales.',
      percentOfTips: '{{percent}}% of tips.',
    },
    from: 'Paid by',
    to: 'Goes to',
    you: '{{role}} (you)',
    points_one: '{{count}} point',
    points_other: '{{count}} points',
    empty: {
      title: 'No rules to show',
      message: 'Your workplace hasn’t listed any pools or tip-outs here. If it has some, ask your manager for them.',
    },
  },
  es: {
    title: 'Reglas',
    intro: 'Cómo junta y reparte las propinas {{workplace}}, en el orden en que se aplican las reglas.',
    type: { pool: 'Fondo común', share: 'Reparto' },
    basis: {
      hours: 'Se divide por horas trabajadas.',
      points: 'Se divide por los puntos de cada puesto.',
      percentOfSales: 'Un porcentaje de las ventas.',
      percentOfTips: 'Un porcentaje de las propinas.',
    },
    basisWithPercent: {
      hours: '{{percent}}% de las propinas, dividido por horas trabajadas.',
      points: '{{percent}}% de las propinas, dividido por los puntos de cada puesto.',
      percentOfSales: '{{percent}}% de las ventas.',
      percentOfTips: '{{percent}}% de las propinas.',
    },
    from: 'Aportan',
    to: 'Reciben',
    you: '{{role}} (tú)',
    points_one: '{{count}} punto',
    points_other: '{{count}} puntos',
    empty: {
      title: 'No hay reglas que mostrar',
      message: 'Tu trabajo no ha publicado aquí fondos ni repartos. Si los tiene, pídeselos a tu gerente.',
    },
  },
});
