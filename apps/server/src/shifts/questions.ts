import { allLines, amountOfLine, limits, type Question, type QuestionRequest } from '@tiptrack/core';

import { announce } from '../notifications/announce.ts';
import { type Context, inTransaction } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import { sendMail } from '../platform/mail.ts';
import { rulesOf } from '../workplaces/rules.ts';
import { findOwnShift, questionView } from './detail.ts';
import { questionMail } from './manager-mail.ts';

export function askQuestion(
  outer: Context,
  userId: string,
  shiftId: string,
  request: QuestionRequest,
): Promise<Question> {
  return inTransaction(outer, async (context) => {
    const { db, clock } = context;
    const shift = await findOwnShift(context, userId, shiftId);
    const lines = allLines(shift);
    if (!lines.some(({ kind, ruleId }) => kind === request.kind && ruleId === request.ruleId)) {
      throw new Refusal('not_found', 'This shift has no such line.');
    }
    const earlier = await db.selectFrom('questions').select('id').where('shiftId', '=', shiftId).execute();
    if (earlier.length >= limits.maxQuestionsPerShift) {
      throw new Refusal('too_many_requests', `A shift takes at most ${limits.maxQuestionsPerShift} questions.`);
    }

    const question = await db
      .insertInto('questions')
      .values({ ...request, shiftId, amount: amountOfLine(lines, request), createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    const rules = await rulesOf(context, shift.workplaceId);
    await sendMail(context, questionMail(shift, rules, request));
    await announce(context, { userIds: [userId] }, ['shifts']);
    return questionView(question, lines, rules.find((rule) => rule.id === request.ruleId)?.name ?? null);
  });
}
