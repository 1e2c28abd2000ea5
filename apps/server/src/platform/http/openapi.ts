import swagger from '@fastify/swagger';
import { Problem } from '@tiptrack/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import type * as v from 'valibot';

import type { Api } from './api.ts';

const asJsonSchema = (schema: unknown) => toJsonSchema(schema as v.GenericSchema, { errorMode: 'ignore' });

function mapValues(object: object, map: (value: unknown, key: string) => unknown) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));
}

const problemResponse = {
  description: 'A problem document',
  content: { 'application/problem+json': { schema: asJsonSchema(Problem) } },
};

function describePart(part: unknown, name: string): unknown {
  if (name === 'response') return { ...mapValues(part as object, asJsonSchema), default: problemResponse };
  return ['body', 'querystring', 'params', 'headers'].includes(name) ? asJsonSchema(part) : part;
}

export async function describeRoutes(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tiptrack', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...mapValues({ ...schema }, describePart),
        security: route.config?.public ? [] : [{ accessToken: [] }],
      },
    }),
  });
  api.get('/openapi.json', { config: { public: true }, schema: { summary: 'This document' } }, () => api.swagger());
}
