export const shiftFields = [
  'date',
  'clockIn',
  'email',
  'name',
  'role',
  'hours',
  'cardTips',
  'cashTips',
  'poolOut',
  'poolIn',
  'shareOut',
  'shareIn',
  'serviceCharge',
  'cashServiceCharge',
  'cardFee',
  'paidFromDrawer',
  'shiftId',
] as const;
export type Field = (typeof shiftFields)[number] | 'payrollId' | 'manager' | 'active';
type Columns = Partial<Record<Field, string>>;

/** A kind of file, known by its headers. */
export interface Layout {
  name: string;
  required: Columns;
  optional?: Columns;
  beforePooling?: boolean;
}

const own: Layout = {
  name: 'Tiptrack',
  required: {
    date: 'Date',
    email: 'Email',
    name: 'Name',
    role: 'Role',
    hours: 'Hours',
    cardTips: 'Card tips',
    cashTips: 'Cash tips',
  },
  optional: {
    poolOut: 'Pool out',
    poolIn: 'Pool in',
    shareOut: 'Share out',
    shareIn: 'Share in',
    serviceCharge: 'Service charge',
    cardFee: 'Card fee',
    paidFromDrawer: 'Paid from drawer',
    shiftId: 'Shift id',
  },
};

const toastTimeEntries: Layout = {
  name: 'Toast time entries',
  required: {
    date: 'In Date',
    clockIn: 'In Date',
    name: 'Employee',
    role: 'Job Title',
    hours: 'Payable Hours',
    cardTips: 'Non Cash Tips',
    cashTips: 'Cash Tips Declared',
  },
  optional: { shiftId: 'GUID', serviceCharge: 'Total Gratuity', cardFee: 'Tips Withheld' },
  beforePooling: true,
};

const toastWebTimeEntries: Layout = {
  name: 'Toast web time entries',
  required: {
    date: 'Date',
    clockIn: 'Time In',
    name: 'Employee',
    role: 'Job',
    hours: 'Payable Hours',
    cashTips: 'Cash Tips Declared',
  },
  optional: { cardTips: 'Non Cash Tips', serviceCharge: 'Total Gratuity', cardFee: 'Tips Withheld' },
  beforePooling: true,
};

/** Its days are only in the file's name. */
const toastTipTotals: Layout = {
  name: 'Toast tip totals',
  required: {
    name: 'Employee',
    role: 'Job',
    hours: 'Hours worked',
    cardTips: 'Non-cash tips after pooling',
    cashTips: 'Cash tips after pooling',
  },
  optional: { serviceCharge: 'Non-cash gratuity after pooling', cashServiceCharge: 'Cash gratuity after pooling' },
};

export const roster: Layout = {
  name: 'Roster',
  required: { name: 'Name', email: 'Email' },
  optional: { role: 'Role', payrollId: 'Payroll id', manager: 'Manager', active: 'Active' },
};

export const shiftLayouts = [own, toastTimeEntries, toastWebTimeEntries, toastTipTotals];
