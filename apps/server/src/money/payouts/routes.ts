import { Id, listOf, Payout, PayoutRequest } from '@tiptrack/core';
import * as v from 'valibot';

import { Refusal } from '../../platform/errors.ts';
import { type Api, IdParams, NoContent, withRawBodies, WorkplaceQuery } from '../../platform/http/api.ts';
import { askerOf, employmentOf } from '../../workplaces/employments.ts';
import type { Services } from '../services.ts';
import { findOwnPayout, payoutByKey, payoutsOf, payoutView } from './payouts.ts';
import { onTransferNews } from './processing.ts';
import { payoutTaker } from './request.ts';

const Cursor = v.pipe(v.string(), v.digits(), v.maxLength(15));

export function addPayoutRoutes(api: Api, services: Services): void {
  const takePayout = payoutTaker(services);

  api.get(
    '/payouts',
    {
      schema: {
        summary: 'Payouts and teammate receipts, newest first; with `key`, the one made under that Idempotency-Key',
        querystring: v.object({ ...WorkplaceQuery.entries, cursor: v.optional(Cursor), key: v.optional(Id) }),
        response: { 200: listOf(Payout) },
      },
    },
    async (request) => {
      const employment = await employmentOf(services, askerOf(request));
      const { key, cursor } = request.query;
      if (key === undefined) return payoutsOf(services, employment, cursor);
      const made = await payoutByKey(services.db, employment.id, key).execute();
      return { items: made.map((payout) => payoutView(payout, employment.userId)) };
    },
  );

  api.get(
    '/payouts/:id',
    { schema: { summary: 'A payout with its timeline', params: IdParams, response: { 200: Payout } } },
    ({ signedIn, params }) => findOwnPayout(services, signedIn.userId, params.id),
  );

  api.post(
    '/payouts',
    {
      config: { checksSignIn: true },
      schema: {
        summary: 'Take tips early, or send some to a teammate',
        querystring: WorkplaceQuery,
        headers: v.looseObject({ 'idempotency-key': Id }),
        body: PayoutRequest,
        response: { 200: Payout, 201: Payout },
      },
    },
    async (request, reply) => {
      const { signedIn, headers, body } = request;
      const order = {
        asker: askerOf(request),
        sessionId: signedIn.sessionId,
        key: headers['idempotency-key'],
        request: body,
      };
      const { payout, isNew } = await takePayout(order);
      return reply.status(isNew ? 201 : 200).send(payout);
    },
  );

  withRawBodies(api, (scope) =>
    scope.post(
      '/webhooks/processor',
      {
        config: { public: true },
        schema: { summary: "The payout processor's status callback", response: { 204: NoContent } },
      },
      async ({ headers, body }, reply) => {
        const { processor } = services;
        const rawBody = typeof body === 'string' ? body : '';
        const news = processor?.readCallback ? await processor.readCallback({ headers, rawBody }) : 'forged';
        if (news === 'forged') throw new Refusal('invalid_signature', 'The signature is not valid.');
        if (news) await onTransferNews(services, news.key);
        return reply.status(204).send();
      },
    ),
  );
}
