/** The screen and the exported files name each figure alike. */
export const tipFigureWords = {
  en: {
    cash: 'Cash tips',
    card: 'Card tips',
    received: 'From pools and tip-outs',
    paidOut: 'Paid to pools and tip-outs',
    cardFees: 'Card fees',
    adjustments: 'Adjustments',
    tips: 'Net tips',
    serviceCharges: 'Service charges',
    teammateIn: 'From teammates',
    teammateOut: 'Sent to teammates',
  },
  es: {
    cash: 'En efectivo',
    card: 'Con tarjeta',
    received: 'De fondos y repartos',
    paidOut: 'A fondos y repartos',
    cardFees: 'Comisión de tarjeta',
    adjustments: 'Ajustes',
    tips: 'Propinas netas',
    serviceCharges: 'Cargos por servicio',
    teammateIn: 'De colegas',
    teammateOut: 'Enviado a colegas',
  },
};
