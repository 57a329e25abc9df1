import { createTestDatabase } from '../../support/database';
import { startDevServer } from '../../support/dev-server';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function startTestServer() {
  const database = await createTestDatabase();
  const server = await startDevServer(database.url, { SAMPLE_DATA: 'off' });
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: server.url,
    DEV_SERVER_DATABASE_URL: database.url,
  });
  globalThis.stopTestServer = async () => {
    await server.stop();
    await database.drop();
  };
}
