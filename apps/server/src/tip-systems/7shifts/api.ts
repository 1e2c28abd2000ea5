import type { DateRange } from '@tiptrack/core';
import pThrottle from 'p-throttle';
import * as v from 'valibot';

import { secondMs } from '../../platform/clock.ts';
import { accepting, createHttp, createReader } from '../http.ts';
import { allPages } from '../time-clock/vendor.ts';
import { TipSystemError } from '../tip-system.ts';
import type { SevenShiftsConfig } from './config.ts';
import { Identity, Named, Pool, Punch, Report, User, WageReport } from './shapes.ts';

const name = '7shifts';
const read = createReader(name);

const dataOf = <Data extends v.GenericSchema>(data: Data) => v.object({ data });
const Paging = v.object({ meta: v.object({ cursor: v.object({ next: v.nullish(v.string()) }) }) });
const Refusal = v.fallback(v.object({ detail: v.string() }), { detail: '7shifts refused the change.' });

/** The limit of ten requests a second is the token's, so it spans syncs, write-backs and workplaces. */
const paces = new Map<string, () => Promise<void>>();

function paceFor(token: string): () => Promise<void> {
  const pace = paces.get(token) ?? pThrottle({ limit: 9, interval: secondMs, strict: true })(() => Promise.resolve());
  paces.set(token, pace);
  return pace;
}

function once<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () => (loading ??= load());
}

export type SevenShiftsApi = ReturnType<typeof createSevenShiftsApi>;

export function createSevenShiftsApi(config: SevenShiftsConfig, signal?: AbortSignal) {
  const { url, token, timeoutMs, locationId } = config;
  const headers = { authorization: `Bearer ${token}`, 'x-api-version': '2023-05-01' };
  const http = createHttp({ name, baseUrl: url, headers, signal, timeoutMs, pace: paceFor(token) });
  const here = { location_id: locationId };

  const companyId = once(async () => {
    if (config.companyId) return config.companyId;
    const { users } = read(dataOf(Identity), await http.get('/v2/whoami')).data;
    const ids = [...new Set(users.map((user) => user.company_id))];
    if (ids.length === 1) return ids[0]!;
    throw new TipSystemError(`Set companyId. The 7shifts token reaches these companies: ${ids.join(', ') || 'none'}`);
  });
  const company = async () => `/v2/company/${await companyId()}`;

  const all = <Item extends { id: number }>(path: string, item: v.GenericSchema<unknown, Item>, filter = {}) =>
    allPages(name, async (cursor) => {
      const answer = await http.get(`${await company()}${path}`, { params: { ...filter, limit: 200, cursor } });
      return { items: read(dataOf(v.array(item)), answer).data, next: read(Paging, answer).meta.cursor.next };
    });

  return {
    locations: () => all('/locations', Named),
    departments: () => all('/departments', Named, here),
    roles: once(() => all('/roles', Named, here)),
    users: (status: 'active' | 'inactive') => all('/users', User, { ...here, status }),
    usersInRole: (roleId: number) => all('/users', User, { role_id: roleId }),
    punches: (filter: { 'clocked_in[gte]': Date } | { modified_since: Date; deleted: boolean }) =>
      all('/time_punches', Punch, { ...here, ...filter }),

    pools: once(async () => {
      const { data } = read(dataOf(v.array(Pool)), await http.get(`${await company()}/tip_pool_settings`));
      return data.filter((pool) => pool.location_id === locationId);
    }),

    /** Null where 7shifts will not run it, as it may while a punch is open or unapproved. */
    async report({ start, end }: DateRange, poolId?: string) {
      const params = { start_date: start, end_date: end, tip_pool_uuid: poolId };
      const path = `${await company()}/locations/${locationId}/tip_pool_detailed_report`;
      const answer = await http.get(path, { params, ...accepting(400, 422) });
      return answer.status === 200 ? read(dataOf(Report), answer).data : null;
    },

    async wages({ start, end }: DateRange) {
      const params = { ...here, company_id: await companyId(), punches: true, from: start, to: end };
      const answer = await http.get('/v2/reports/hours_and_wages', { params, ...accepting(403) });
      if (answer.status === 403) {
        throw new TipSystemError(
          '7shifts refused its hours and wages report, which card tips are read from. It needs The Works plan or higher',
        );
      }
      const report = read(WageReport, answer);
      if (!report.show_tips || !report.tip_tracking_enabled) {
        throw new TipSystemError('7shifts leaves tips out of its hours and wages report. Turn on tip tracking there');
      }
      return report.users.flatMap(({ weeks }) => weeks.flatMap(({ shifts }) => shifts));
    },

    async punch(id: string) {
      const answer = await http.get(`${await company()}/time_punches/${encodeURIComponent(id)}`, accepting(404));
      return answer.status === 404 ? null : read(dataOf(Punch), answer).data;
    },

    /** 7shifts's words if it refuses, otherwise null. */
    async updatePunch(id: number, changes: object): Promise<string | null> {
      const answer = await http.put(`${await company()}/time_punches/${id}`, changes, accepting(400, 403, 404, 422));
      return answer.status === 200 ? null : read(Refusal, answer).detail;
    },
  };
}
