import { sumOf } from '@tiptrack/core';

import * as objects from './7shifts-objects.ts';
import { pageOf, Refused, serve } from './serve.ts';

const { ana, ben, busser, host, kitchen, mia, problem, server } = objects;
const company = '/v2/company/:company';

function listAs(object, all, { cursor }) {
  const { items, next } = pageOf(all, cursor);
  return { object, data: items, meta: { cursor: { current: cursor ?? null, prev: null, next, count: items.length } } };
}

function reportOf(state, { start_date, end_date, tip_pool_uuid }) {
  const isAskedFor = (date) => date >= start_date && date <= end_date;
  if (state.refusedDays.some(isAskedFor)) throw new Refused(400, problem(400, 'There are unapproved punches.'));

  const results = state.results.filter(({ date, pool }) => isAskedFor(date) && pool === (tip_pool_uuid ?? pool));
  const report_rows = [...Map.groupBy(results, ({ date }) => date)].map(([date, ofDay]) => ({
    date,
    tip_pools: [...Map.groupBy(ofDay, ({ pool }) => pool)].map(([uuid, ofPool]) => ({
      tip_pool_uuid: uuid,
      tip_pool_name: 'Pool',
      unassigned_tips: ofPool.map(({ row }) => row).filter((row) => !('user_id' in row)),
      assigned_tips: ofPool.map(({ row }) => row).filter((row) => 'user_id' in row),
    })),
  }));
  return { object: 'tip_pool_detailed_report', data: { location_id: 42, location_name: 'Harbor Grill', report_rows } };
}

/** What the pools show of a punch, unless the test says otherwise. */
function wageShiftOf(state, punch) {
  const rows = state.results.map(({ row }) => row).filter((row) => row.time_punch_id === punch.id);
  const most = (field) => Math.max(0, ...rows.map((row) => row[field] ?? 0));
  const { startedAt = punch.clocked_in, ...stated } = state.wages[punch.id] ?? {};
  const total = objects.wageTotal({
    credit_card_tips: most('cc_tips'),
    cash_tips: most('cash_tips'),
    auto_gratuity: most('auto_grat_tips'),
    withheld_cc_amount: most('cc_tips_withheld'),
    declared_tips: punch.tips,
    tip_in: sumOf(rows, (row) => row.tip_in),
    tip_out: sumOf(rows, (row) => row.tip_out),
    ...stated,
  });
  const date = new Date(startedAt).toLocaleString('sv', { timeZone: 'America/Chicago' });
  return { user_id: punch.user_id, location_id: punch.location_id, role_id: punch.role_id, date, total };
}

function wagesOf(state, { from, to, location_id }) {
  if (state.wageReport === 'notInPlan') throw new Refused(403, problem(403, 'Upgrade your plan.'));
  const shifts = state.punches
    .filter((punch) => punch.clocked_out && !punch.deleted && state.wages[punch.id] !== null)
    .map((punch) => wageShiftOf(state, punch))
    .filter((shift) => shift.location_id === Number(location_id))
    .filter(({ date }) => date.slice(0, 10) >= from && date.slice(0, 10) <= to);
  const users = [...Map.groupBy(shifts, (shift) => shift.user_id)].map(([id, own]) => ({
    user: { id },
    weeks: [{ shifts: own }],
  }));
  const shown = { show_exception_costs: false, show_tips: true, tip_tracking_enabled: state.wageReport !== 'noTips' };
  return { users, ...shown, total: objects.wageTotal(), start: from, end: to };
}

function routesOver(state, now) {
  function punchAt(id) {
    const punch = state.punches.find((each) => each.id === Number(id));
    if (!punch) throw new Refused(404, problem(404, 'No such punch.'));
    return punch;
  }
  const isFrom = (instant, from) => !from || new Date(instant) >= new Date(from);

  return {
    'GET /v2/whoami': () => ({ object: 'whoami', data: { identity_id: 1, users: [objects.user(99, 'Owner')] } }),
    'GET /v2/reports/hours_and_wages': ({ query }) => wagesOf(state, query),
    [`GET ${company}/locations`]: ({ query }) => listAs('locations', [objects.location], query),
    [`GET ${company}/departments`]: ({ query }) =>
      listAs('departments', [objects.department(kitchen, 'Kitchen')], query),
    [`GET ${company}/roles`]: ({ query }) => listAs('roles', state.roles, query),
    [`GET ${company}/tip_pool_settings`]: () => ({ data: state.pools }),
    [`GET ${company}/locations/:location/tip_pool_detailed_report`]: ({ query }) => reportOf(state, query),

    [`GET ${company}/users`]({ query }) {
      const found = state.users
        .filter((user) => user.active === (query.status !== 'inactive'))
        .filter((user) => !query.role_id || state.rolesByUser[user.id].includes(Number(query.role_id)));
      return listAs('users', found, query);
    },

    [`GET ${company}/time_punches`]({ query }) {
      const found = state.punches
        .filter((punch) => punch.deleted === (query.deleted === 'true'))
        .filter((punch) => punch.location_id === Number(query.location_id ?? punch.location_id))
        .filter((punch) => isFrom(punch.clocked_in, query['clocked_in[gte]']))
        .filter((punch) => isFrom(punch.modified, query.modified_since));
      return listAs('time_punches', found, query);
    },
    [`GET ${company}/time_punches/:id`]: ({ params }) => ({ object: 'time_punch', data: punchAt(params.id) }),
    [`PUT ${company}/time_punches/:id`]({ params, body }) {
      if (state.refusal) throw new Refused(422, problem(422, state.refusal));
      const punch = punchAt(params.id);
      const breaks = (body.breaks ?? []).map((each, place) => ({
        id: place + 1,
        user_id: punch.user_id,
        out: null,
        ...each,
        custom_break_id: each.custom_break_id ?? 0,
      }));
      return { object: 'time_punch', data: Object.assign(punch, body, { breaks, modified: now().toISOString() }) };
    },
  };
}

export async function fakeSevenShifts(now) {
  const state = {
    users: [
      objects.user(ana, 'Ana', { employee_id: '1001' }),
      objects.user(ben, 'Ben'),
      objects.user(mia, 'Mia', { type: 'asst_manager' }),
    ],
    roles: [
      { id: server, name: 'Server' },
      { id: busser, name: 'Busser' },
      { id: host, name: 'Host' },
    ],
    rolesByUser: { [ana]: [server, host], [ben]: [busser], [mia]: [] },
    pools: [objects.pool('floor')],
    punches: [],
    results: [],
    /** By punch id: what the hours and wages report says of it, in cents, or null to leave it out. */
    wages: {},
    /** Or `notInPlan`, or `noTips`. */
    wageReport: 'whole',
    /** The report will not run over these. */
    refusedDays: [],
    /** Why every update is refused, if it is. */
    refusal: null,
  };
  const api = await serve({
    vendor: '7shifts',
    routes: routesOver(state, now),
    refusals: { 401: problem(401, 'Invalid token.'), 429: problem(429, 'Too many requests.') },
  });
  const connection = { kind: '7shifts', url: api.url, token: api.token, locationId: 42, historyDays: 0 };

  return Object.assign(state, api, {
    config: { ...connection, approvesPunches: true, webhookSecret: 'a-secret-in-the-address' },

    addPunch(id, user, clockedIn, clockedOut, fields = {}) {
      state.punches.push(objects.punch(id, user, clockedIn, clockedOut, { modified: now().toISOString(), ...fields }));
    },
    changePunch(id, fields) {
      const punch = state.punches.find((each) => each.id === id);
      Object.assign(punch, fields, { modified: now().toISOString() });
    },
    /** Gives the row, for a test to change as a recalculation would. */
    addResult(date, user, punchId, figures, pool = 'floor') {
      const row = objects.reportRow(user, punchId, figures);
      state.results.push({ date, pool, row });
      return row;
    },
    addUnassigned: (date, figures, pool = 'floor') => state.results.push({ date, pool, row: figures }),
  });
}
