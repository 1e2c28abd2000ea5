import { CashEdit, CashEditRequest, listOf, Question, QuestionRequest, Shift, ShiftDetail } from '@tiptrack/core';

import type { Context } from '../platform/context.ts';
import { type Api, IdParams } from '../platform/http/api.ts';
import { askerOf, employmentOf } from '../workplaces/employments.ts';
import { askedPeriod, PeriodQuery, periodStartOf } from '../workplaces/period-ids.ts';
import { editCash } from './cash-edits.ts';
import { shiftDetail } from './detail.ts';
import { askQuestion } from './questions.ts';
import { shiftsInPeriod } from './shifts.ts';

export function addShiftRoutes(api: Api, context: Context): void {
  api.get(
    '/shifts',
    {
      schema: {
        summary: "A pay period's shifts, newest first; the current period's by default",
        querystring: PeriodQuery,
        response: { 200: listOf(Shift) },
      },
    },
    async (request) => {
      const asker = askerOf(request);
      const { period: id } = request.query;
      const items = id === undefined ? [] : await shiftsInPeriod(context, asker, periodStartOf(id));
      if (items.length > 0) return { items };

      // Only now is it worth finding out whether the workplace and the period exist.
      const period = await askedPeriod(context, await employmentOf(context, asker), id);
      return { items: id === undefined ? await shiftsInPeriod(context, asker, period.start) : [] };
    },
  );

  api.get(
    '/shifts/:id',
    { schema: { summary: 'A shift with its lines and history', params: IdParams, response: { 200: ShiftDetail } } },
    ({ signedIn, params }) => shiftDetail(context, signedIn.userId, params.id),
  );

  api.post(
    '/shifts/:id/cash',
    {
      schema: {
        summary: "Correct a shift's cash tips",
        params: IdParams,
        body: CashEditRequest,
        response: { 202: CashEdit },
      },
    },
    async ({ signedIn, params, body }, reply) =>
      reply.status(202).send(await editCash(context, signedIn.userId, params.id, body.cashTips)),
  );

  api.post(
    '/shifts/:id/questions',
    {
      config: { rateLimit: { max: 20 } },
      schema: {
        summary: 'Ask the manager about a line',
        params: IdParams,
        body: QuestionRequest,
        response: { 201: Question },
      },
    },
    async ({ signedIn, params, body }, reply) =>
      reply.status(201).send(await askQuestion(context, signedIn.userId, params.id, body)),
  );
}
