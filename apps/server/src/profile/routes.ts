import { completeOrder, HelpRequest, Home, Layout, PasswordRequest, User, UserPatch } from '@tiptrack/core';

import type { Services } from '../money/services.ts';
import { type Api, NoContent } from '../platform/http/api.ts';
import { PeriodQuery } from '../workplaces/period-ids.ts';
import { askForHelp } from './help.ts';
import { homeOf } from './overview.ts';
import { deleteAccount, profileOf, updateUser } from './user.ts';

export function addProfileRoutes(api: Api, services: Services): void {
  api.get(
    '/home',
    { schema: { summary: 'All that Home shows', querystring: PeriodQuery, response: { 200: Home } } },
    ({ signedIn, query }) => homeOf(services, signedIn, query),
  );

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: User } } },
    async ({ signedIn }) => (await profileOf(services, signedIn)).user,
  );

  api.patch(
    '/me',
    { schema: { summary: "Change the user's settings", body: UserPatch, response: { 200: User } } },
    async ({ signedIn, body }) => {
      await updateUser(services, signedIn, body);
      return (await profileOf(services, signedIn)).user;
    },
  );

  api.post(
    '/me/delete',
    {
      schema: {
        summary: 'Delete the account; payroll records stay',
        body: PasswordRequest,
        response: { 204: NoContent },
      },
    },
    async ({ signedIn, body }, reply) => {
      await deleteAccount(services, signedIn.userId, body.password);
      return reply.status(204).send();
    },
  );

  api.get(
    '/layout',
    { schema: { summary: "The order of Home's widgets", response: { 200: Layout } } },
    async ({ signedIn }) => (await profileOf(services, signedIn)).layout,
  );

  api.put(
    '/layout',
    { schema: { summary: "Save the order of Home's widgets", body: Layout, response: { 200: Layout } } },
    async ({ signedIn, body }) => {
      const order = completeOrder(body.order);
      await services.db
        .updateTable('users')
        .set({ widgetOrder: JSON.stringify(order) })
        .where('id', '=', signedIn.userId)
        .execute();
      return { order };
    },
  );

  api.post(
    '/help',
    { schema: { summary: 'Write to the operator', body: HelpRequest, response: { 202: NoContent } } },
    async ({ signedIn, body }, reply) => {
      await askForHelp(services, signedIn, body.message);
      return reply.status(202).send();
    },
  );
}
