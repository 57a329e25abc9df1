import pg from 'pg';

const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';
const AUTHORIZATION_ERROR_CLASS = '28';
const CONNECT_TIMEOUT_MS = 5000;
const URL_HINT =
  'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/zoji_dev in the environment or in .env';

/** A problem that the developer fixes. It is printed without a stack trace. */
export class SetupError extends Error {}

export async function withClient<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await withClient(url.href, (client) => client.query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE) throw error;
    const databaseName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    await withClient(replaceDatabaseName(url.href, 'postgres'), (client) =>
      client.query(`CREATE DATABASE ${databaseName}`),
    );
  }
}

function describeConnectionError(error: unknown, url: URL): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (code.startsWith(AUTHORIZATION_ERROR_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL at ${url.host} refused the login: ${message}.\nSet ${URL_HINT}.`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL at ${url.host} refused: ${message}.\nCreate the database with this user as its owner, or grant the user CREATEDB.`;
  }
  return `Cannot reach PostgreSQL at ${url.host} (${code || message}).\nStart it, or set ${URL_HINT}.`;
}

/** The `zoji_dev` schema marks a development database; its `seed` table marks a finished seed. */
async function claimDatabase(client: pg.Client): Promise<{ isSeeded: boolean }> {
  const { rows } = await client.query<{
    isSeeded: boolean;
    isClaimed: boolean;
    hasTables: boolean;
  }>(
    `SELECT to_regclass('zoji_dev.seed') IS NOT NULL AS "isSeeded",
       to_regnamespace('zoji_dev') IS NOT NULL AS "isClaimed",
       EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables"`,
  );
  const [state] = rows;
  if (state?.isSeeded) return { isSeeded: true };
  if (state?.hasTables && !state.isClaimed) {
    throw new SetupError(
      `Database "${client.database}" has tables that the development server did not seed, and test logins must not reach real data.\nSet DATABASE_URL to a new or empty database.`,
    );
  }
  // A claimed database that is not seeded holds only the rows of an interrupted first start.
  if (state?.isClaimed)
    await client.query('DROP SCHEMA zoji_dev, public CASCADE; CREATE SCHEMA public');
  await client.query('CREATE SCHEMA zoji_dev');
  return { isSeeded: false };
}

/** Creates the database if it is missing, and refuses one that holds anything but sample data. */
export async function prepareDatabase(databaseUrl: string): Promise<{ isSeeded: boolean }> {
  const url = URL.parse(databaseUrl);
  if (!url?.protocol.startsWith('postgres'))
    throw new SetupError(`DATABASE_URL is not a PostgreSQL address.\nSet ${URL_HINT}.`);
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    throw new SetupError(describeConnectionError(error, url));
  }
  return withClient(databaseUrl, claimDatabase);
}

export async function markDatabaseSeeded(databaseUrl: string): Promise<void> {
  await withClient(databaseUrl, (client) => client.query('CREATE TABLE zoji_dev.seed ()'));
}
