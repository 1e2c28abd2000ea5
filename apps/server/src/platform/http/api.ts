import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import { Id } from '@tiptrack/core';
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';
import * as v from 'valibot';

interface ValibotTypes extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
}

/** Routes declare valibot schemas, which check the input, type the handler and strip undeclared output. */
export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ValibotTypes>;

export interface Bearer {
  userId: string;
  email: string;
  sessionId: string;
}

export interface SignedIn extends Bearer {
  expiresAt: Date;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route needs an access token unless it says this. */
    public?: boolean;
    /** The route's own first statement checks that the sign-in is alive, which saves a round trip. */
    checksSignIn?: boolean;
  }
  interface FastifyRequest {
    signedIn: SignedIn;
  }
}

export const IdParams = v.object({ id: v.string() });
export const WorkplaceQuery = v.object({ workplace: v.optional(Id) });
export const NoContent = v.undefined();

/** Routes whose signature covers the body's exact bytes get it as text. */
export function withRawBodies(api: Api, addRoutes: (scope: Api) => void): void {
  api.register((scope, _, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string', bodyLimit: 1_000_000 }, (_request, body, parsed) =>
      parsed(null, body),
    );
    addRoutes(scope);
    done();
  });
}
