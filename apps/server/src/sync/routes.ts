import * as v from 'valibot';

import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/errors.ts';
import { type Api, NoContent, withRawBodies } from '../platform/http/api.ts';
import { enqueue } from '../platform/jobs/jobs.ts';
import { findWorkplace } from '../workplaces/workplaces.ts';
import { tipSystemOf } from './tip-system-of.ts';

export function addWebhookRoutes(api: Api, context: Context): void {
  withRawBodies(api, (scope) =>
    scope.post(
      '/webhooks/:kind/:workplaceId',
      {
        config: { public: true },
        schema: {
          summary: "A tip system's webhook, which prompts a pull. `kind` is `feed`, `7shifts` or `square`",
          params: v.object({ kind: v.string(), workplaceId: v.string() }),
          response: { 204: NoContent },
        },
      },
      async (request, reply) => {
        const { params, headers, body } = request;
        const workplace = await findWorkplace(context, params.workplaceId);
        const url = (context.config.publicUrl ?? `${request.protocol}://${request.host}`) + request.url;
        const webhook = { url, headers, rawBody: typeof body === 'string' ? body : '' };
        if (workplace?.tipSystemKind !== params.kind || !tipSystemOf(context, workplace).isGenuine(webhook)) {
          throw new Refusal('invalid_signature', 'The signature is not valid.');
        }
        await enqueue(context, 'pull-shifts', [{ workplaceId: workplace.id }]);
        return reply.status(204).send();
      },
    ),
  );
}
