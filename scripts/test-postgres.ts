import { startPostgres } from './postgres.ts';

const FAST_SETTINGS = {
  fsync: 'off',
  full_page_writes: 'off',
  synchronous_commit: 'off',
  max_connections: 500,
  shared_buffers: '256MB',
};

/** The global set-up of every test runner: puts a superuser's address in TEST_POSTGRES_URL, unless one is there. */
export default async function provideTestPostgres(): Promise<() => Promise<void>> {
  const own = process.env.TEST_POSTGRES_URL ? undefined : await startPostgres({ settings: FAST_SETTINGS });
  if (own) process.env.TEST_POSTGRES_URL = own.url;
  return async () => own?.stop();
}
