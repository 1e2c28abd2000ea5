import type { Context } from '../platform/context.ts';
import { prepared } from '../platform/database/prepared.ts';
import { Refusal } from '../platform/errors.ts';
import type { Api } from '../platform/http/api.ts';
import { accessTokenReader } from './tokens.ts';

export const signInRefusal = () => new Refusal('unauthorized', 'Sign in to continue.');

const findSession = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').select('id').where('id', '=', id),
);

export async function checkSignIn({ db }: Context, sessionId: string): Promise<void> {
  const [session] = await findSession(db, { id: sessionId });
  if (!session) throw signInRefusal();
}

/** Guards every route that does not say it is public. Reads trust the token; writes also check that its sign-in is alive. */
export function requireSignIn(api: Api, context: Context): void {
  const readToken = accessTokenReader(context);
  api.decorateRequest('signedIn');
  api.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.public) return;
    const signedIn = readToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    if (!signedIn) throw signInRefusal();
    request.signedIn = signedIn;

    if (request.method === 'GET' || request.method === 'HEAD' || config.checksSignIn) return;
    await checkSignIn(context, signedIn.sessionId);
  });
}
