import { createTestDatabase } from '../../support/database';
import { startDevServer } from '../../support/dev-server';

declare global {
  var stopTestServers: () => Promise<unknown>;
}

/** Returns the function that stops the server and drops its database. */
async function startWorkerServer(workerId: number) {
  const database = await createTestDatabase();
  const server = await startDevServer(database.url, { SAMPLE_DATA: 'off' });
  process.env[`TEST_SERVER_URL_${workerId}`] = server.url;
  process.env[`TEST_SERVER_DATABASE_URL_${workerId}`] = database.url;
  return async () => {
    await server.stop();
    await database.drop();
  };
}

/** Each worker has its own server, because tests set the server's clock. */
export default async function startTestServers({ maxWorkers }: { maxWorkers: number }) {
  const stopFunctions = await Promise.all(
    Array.from({ length: maxWorkers }, (_, index) => startWorkerServer(index + 1)),
  );
  globalThis.stopTestServers = () => Promise.all(stopFunctions.map((stopServer) => stopServer()));
}
