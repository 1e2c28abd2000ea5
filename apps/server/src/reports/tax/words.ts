import { tipFigureWords } from '@tiptrack/core';

const en = {
  title: { daily: 'Daily tip record', monthly: 'Monthly report of tips to employer', yearly: 'Tips for the year' },
  figure: tipFigureWords.en,
  employee: 'Employee',
  address: 'Address',
  ssn: 'Social Security number',
  employer: 'Employer',
  employerAddress: 'Employer’s address',
  establishment: 'Establishment',
  period: 'Period',
  dueOn: 'Due',
  signature: 'Signature',
  date: 'Date',
  month: 'Month',
  paidTo: 'Paid to',
  teammate: 'Teammate',
  enteredOn: 'Entered',
  total: 'Total',
  provisional: 'Provisional',
  yes: 'yes',
  unnamed: 'Not named',
  madeOn: 'Made on',
  page: 'Page',
  recipients:
    'The tip system gives no recipients’ names, so each amount paid out names its rule and the roles that receive it.',
  apart:
    'Service charges are wages, not tips. They are in no tip figure, nor is money sent between teammates, whose tax treatment is unsettled.',
  mayChange: '* Includes provisional figures, which the workplace may still change.',
  required: 'A report is required, because the month’s tips reach $20. Do not report again what you declared at work.',
  notRequired: 'No report is required while the month’s tips are under $20.',
  unfinished: 'This month has not ended yet.',
  estimate: 'This is an estimate to compare with each employer’s W-2, not tax advice.',
  codeTP: 'The W-2 shows reported tips in box 12, code TP.',
  cap: (cap: string) => `The qualified-tips deduction is capped at ${cap} a return, and shrinks at higher incomes.`,
};

const es: typeof en = {
  title: {
    daily: 'Registro diario de propinas',
    monthly: 'Informe mensual de propinas al empleador',
    yearly: 'Propinas del año',
  },
  figure: tipFigureWords.es,
  employee: 'Empleado',
  address: 'Dirección',
  ssn: 'Número de Seguro Social',
  employer: 'Empleador',
  employerAddress: 'Dirección del empleador',
  establishment: 'Establecimiento',
  period: 'Periodo',
  dueOn: 'Vence',
  signature: 'Firma',
  date: 'Fecha',
  month: 'Mes',
  paidTo: 'Pagado a',
  teammate: 'Colega',
  enteredOn: 'Anotado',
  total: 'Total',
  provisional: 'Provisional',
  yes: 'sí',
  unnamed: 'Sin nombre',
  madeOn: 'Creado el',
  page: 'Página',
  recipients:
    'El sistema de propinas no da los nombres de quienes reciben, así que cada pago indica su regla y los puestos que lo reciben.',
  apart:
    'Los cargos por servicio son salario, no propinas. No entran en ninguna cifra de propinas, ni tampoco los envíos entre colegas, cuyo trato fiscal no está definido.',
  mayChange: '* Incluye cifras provisionales, que el lugar de trabajo aún puede cambiar.',
  required:
    'El informe es obligatorio, porque las propinas del mes llegan a $20. No informes de nuevo lo que ya declaraste en el trabajo.',
  notRequired: 'El informe no es obligatorio mientras las propinas del mes no lleguen a $20.',
  unfinished: 'Este mes aún no termina.',
  estimate: 'Es un cálculo para comparar con el W-2 de cada empleador, no asesoría fiscal.',
  codeTP: 'El W-2 muestra las propinas informadas en la casilla 12, código TP.',
  cap: (cap) =>
    `La deducción por propinas calificadas tiene un tope de ${cap} por declaración, y baja con ingresos altos.`,
};

export const words = { en, es };
export type Words = typeof en;
