import {
  Balance,
  BankAccountRequest,
  Destination,
  Destinations,
  listOf,
  LocalDate,
  Payday,
  PayPeriod,
  RenameDestinationRequest,
} from '@tiptrack/core';
import * as v from 'valibot';

import { type Api, IdParams, NoContent, WorkplaceQuery } from '../platform/http/api.ts';
import { askerOf, employmentOf } from '../workplaces/employments.ts';
import { askedPeriod, PeriodQuery } from '../workplaces/period-ids.ts';
import { todayAt } from '../workplaces/workplaces.ts';
import { standingOf } from './balance.ts';
import { addBankAccount, changeBankAccount, destinationsOf } from './destinations.ts';
import { nextPaidPeriod, paydayOf } from './payday.ts';
import { positionOf } from './position.ts';
import type { Services } from './services.ts';
import { payPeriodsOf } from './take-home.ts';

const periodsPerPage = 26;

export function addBalanceRoutes(api: Api, services: Services): void {
  api.get(
    '/periods',
    {
      schema: {
        summary: 'Pay periods with their take-home, newest first',
        querystring: v.object({
          ...WorkplaceQuery.entries,
          current: v.optional(v.literal('1')),
          cursor: v.optional(LocalDate),
        }),
        response: { 200: listOf(PayPeriod) },
      },
    },
    async (request) => {
      const employment = await employmentOf(services, askerOf(request));
      const today = todayAt(services, employment);
      const { current, cursor = today } = request.query;
      if (current) return { items: await payPeriodsOf(services, employment, { from: today, count: 1 }) };

      const periods = await payPeriodsOf(services, employment, { from: cursor, count: periodsPerPage + 1 });
      return { items: periods.slice(0, periodsPerPage), cursor: periods[periodsPerPage]?.start };
    },
  );

  api.get(
    '/balance',
    {
      schema: {
        summary: 'The available balance and how it comes about',
        querystring: WorkplaceQuery,
        response: { 200: Balance },
      },
    },
    async (request) => (await standingOf(services, await employmentOf(services, askerOf(request)))).balance,
  );

  api.get(
    '/payday',
    {
      schema: {
        summary: "A period's statement; by default the next payday's",
        querystring: PeriodQuery,
        response: { 200: Payday },
      },
    },
    async (request) => {
      const employment = await employmentOf(services, askerOf(request));
      const { period: id } = request.query;
      const period = await (id === undefined
        ? nextPaidPeriod(services, employment)
        : askedPeriod(services, employment, id));
      return paydayOf(services, employment, period, await positionOf(services, employment.id));
    },
  );
}

export function addDestinationRoutes(api: Api, services: Services): void {
  api.get(
    '/destinations',
    {
      schema: {
        summary: 'The company card and bank accounts',
        querystring: WorkplaceQuery,
        response: { 200: Destinations },
      },
    },
    async (request) => destinationsOf(services, await employmentOf(services, askerOf(request))),
  );

  api.post(
    '/destinations',
    {
      config: { rateLimit: { max: 20 } },
      schema: {
        summary: 'Add a bank account',
        querystring: WorkplaceQuery,
        body: BankAccountRequest,
        response: { 201: Destination },
      },
    },
    async (request, reply) => {
      const employment = await employmentOf(services, askerOf(request));
      return reply.status(201).send(await addBankAccount(services, employment, request.body));
    },
  );

  api.patch(
    '/destinations/:id',
    {
      schema: {
        summary: 'Rename a bank account',
        params: IdParams,
        body: RenameDestinationRequest,
        response: { 200: Destination },
      },
    },
    ({ signedIn, params, body }) => changeBankAccount(services, signedIn.userId, params.id, body),
  );

  api.delete(
    '/destinations/:id',
    { schema: { summary: 'Remove a bank account', params: IdParams, response: { 204: NoContent } } },
    async ({ signedIn, params }, reply) => {
      await changeBankAccount(services, signedIn.userId, params.id, { removed: true });
      return reply.status(204).send();
    },
  );
}
