// 7shifts's objects, with every field that its spec requires.
const stamp = '2026-01-01T00:00:00Z';
const nulls = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));
const here = { company_id: 7, location_id: 42 };

export const [ana, ben, mia] = [1, 2, 3];
export const [server, busser, host] = [11, 12, 13];
export const kitchen = 21;

export const user = (id, first_name, fields = {}) => ({
  ...nulls('mobile_number', 'home_number', 'postal_zip', 'city', 'prov_state', 'photo', 'notes', 'hire_date'),
  ...nulls('timezone', 'last_login', 'punch_id', 'invited', 'invite_accepted', 'employee_id'),
  id,
  company_id: here.company_id,
  first_name,
  last_name: 'Reyes',
  email: `${first_name.toLowerCase()}@example.com`,
  birth_date: '1990-04-01',
  address: '1 Pier Road',
  invite_status: 'accepted',
  active: true,
  type: 'employee',
  max_weekly_hours: '40',
  is_new: false,
  ...fields,
});

const openingHours = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'].flatMap((day) => [
  [`${day}_hours_open`, '11:00:00'],
  [`${day}_hours_close`, '23:00:00'],
  [`${day}_is_closed`, false],
]);

export const location = {
  ...nulls('state', 'city', 'formatted_address', 'place_id', 'department_based_budget', 'message'),
  ...Object.fromEntries(openingHours),
  id: here.location_id,
  company_id: here.company_id,
  name: 'Harbor Grill',
  country: 'US',
  timezone: 'America/Chicago',
  hash: 'harbor',
  shift_feedback: false,
  created: stamp,
  modified: stamp,
};

export const department = (id, name) => ({
  ...here,
  id,
  name,
  default: false,
  deleted: null,
  created: stamp,
  modified: stamp,
});

export const punch = (id, user_id, clocked_in, clocked_out, fields) => ({
  ...here,
  id,
  user_id,
  role_id: user_id === ben ? busser : server,
  shift_id: 0,
  clocked_in,
  clocked_out,
  breaks: [],
  tips: 0,
  approved: true,
  editable_punch: true,
  deleted: false,
  hourly_wage: 213,
  notes: '',
  auto_clocked_out: false,
  clocked_in_offline: false,
  clocked_out_offline: false,
  created: clocked_in,
  ...fields,
});

const stakeholder = (stakeholder_type, id, stake_amount, contribution_method) => ({
  stakeholder_type,
  stakeholder_subtype: id === kitchen ? 'DEPARTMENT' : 'ROLE',
  role_id: id === kitchen ? null : id,
  department_id: id === kitchen ? id : null,
  stake_amount,
  contribution_method,
});
export const gives = (id, percent, method = 'PERCENT_TIPS') => stakeholder('CONTRIBUTION', id, percent, method);
export const gets = (id, stake = null) => stakeholder('DISTRIBUTION', id, stake, null);

export const pool = (uuid, fields = {}) => ({
  ...here,
  uuid,
  name: 'Floor pool',
  enabled: true,
  contribution_type: 'POS_PERCENT_TIPS_AND_SALES',
  distribution_type: 'HOURS_WORKED',
  sales_tip_percentage: null,
  tip_pool_stakeholders: [gives(server, 10), gets(busser)],
  tip_pool_contributions: [{ source: 'CREDIT_CARD' }],
  tip_pool_cadence_settings: { cadence_type: 'DAILY', period_start_date: null },
  ...fields,
});

export const reportRow = (user_id, time_punch_id, figures) => ({
  user_id,
  time_punch_id,
  employee_id: null,
  first_name: 'Staff',
  last_name: 'Reyes',
  role_name: 'Server',
  hours_worked: 6,
  tip_in: 0,
  tip_out: 0,
  ...figures,
});

const noPay = ['regular', 'overtime', 'holiday', 'total'].flatMap((kind) => [`${kind}_hours`, `${kind}_pay`]);
const noTips = [
  ...['total', 'cash', 'credit_card', 'total_payment', 'declared', 'earned'].map((kind) => `${kind}_tips`),
  'auto_gratuity',
  'withheld_cc_amount',
  'tip_in',
  'tip_out',
];

/** Given in cents, and told in dollars. */
export const wageTotal = (figures = {}) => ({
  ...Object.fromEntries([...noPay, ...noTips, 'compliance_exceptions_pay'].map((field) => [field, 0])),
  ...Object.fromEntries(Object.entries(figures).map(([field, amount]) => [field, amount / 100])),
});

export const problem = (status, detail) => ({ type: 'about:blank', title: 'Problem', status, detail });
