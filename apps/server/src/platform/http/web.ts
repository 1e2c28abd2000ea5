import path from 'node:path';

import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

import type { Config } from '../config.ts';
import type { Api } from './api.ts';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // React Native for Web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

const hashedName = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.(br|gz))?$/;

/** The app's web build under `/app`. Any address there that is no file is one of its screens. */
export function serveWebBuild(api: Api, config: Config): void {
  api.register(async (web) => {
    const overTls = config.publicUrl?.startsWith('https:') ?? false;
    await web.register(helmet, {
      contentSecurityPolicy,
      strictTransportSecurity: overTls,
      crossOriginOpenerPolicy: overTls,
      originAgentCluster: overTls,
      xFrameOptions: { action: 'deny' },
    });
    await web.register(serveFiles, { root: config.webDir, serve: false, preCompressed: true, cacheControl: false });

    const open = { config: { public: true }, schema: { hide: true } };
    for (const url of ['/', '/app']) web.get(url, open, (_, reply) => reply.redirect('/app/'));
    web.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
      const name = request.params['*'];
      return reply
        .header('cache-control', hashedName.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .sendFile(path.extname(name) ? name : 'index.html');
    });
  });
}
