import { Coworker, listOf, TipRule } from '@tiptrack/core';
import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { type Api, WorkplaceQuery } from '../platform/http/api.ts';
import { askerOf, employmentOf } from './employments.ts';
import { rulesOf } from './rules.ts';
import { isManager } from './staff.ts';

export function addWorkplaceRoutes(api: Api, context: Context): void {
  api.get(
    '/rules',
    {
      schema: {
        summary: "The workplace's active pool and share rules, by priority and then name",
        querystring: v.object({ ...WorkplaceQuery.entries, active: v.optional(v.literal('1')) }),
        response: { 200: listOf(TipRule) },
      },
    },
    async (request) => {
      const { workplaceId } = await employmentOf(context, askerOf(request));
      const rules = await rulesOf(context, workplaceId);
      return { items: rules.filter((rule) => rule.active).map((rule) => ({ ...rule, workplaceId })) };
    },
  );

  api.get(
    '/coworkers',
    { schema: { summary: 'Who can be sent tips', querystring: WorkplaceQuery, response: { 200: listOf(Coworker) } } },
    async (request) => {
      const employment = await employmentOf(context, askerOf(request));
      if (!employment.active) return { items: [] };
      const staff = await context.db
        .selectFrom('employments')
        .select(['id', 'displayName', 'role', 'manager'])
        .where('workplaceId', '=', employment.workplaceId)
        .where('id', '!=', employment.id)
        .where('active', '=', true)
        .orderBy('displayName')
        .execute();
      return { items: staff.filter((person) => !isManager(person, employment.settings)) };
    },
  );
}
