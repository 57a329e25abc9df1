import { probePort, spawnDevServer, stopProcess, waitUntilReady } from '../../dev/processes';

const HOST = '127.0.0.1';

export interface ServerAddresses {
  url: string;
  databaseUrl: string;
}

export interface DevServer extends ServerAddresses {
  stop(): Promise<void>;
}

/** Starts the development API as a child process on a free port. */
export async function startDevServer(
  databaseUrl: string,
  env: Record<string, string>,
): Promise<DevServer> {
  const port = await probePort(HOST, 0);
  const url = `http://${HOST}:${port}`;
  const serverEnv = { ...env, HOST, PORT: String(port), DATABASE_URL: databaseUrl };
  const child = spawnDevServer(serverEnv, ['ignore', 'ignore', 'inherit']);
  process.once('exit', () => child.kill());

  if (!(await waitUntilReady(child, `${url}/health`))) {
    throw new Error(`The development server exited with code ${child.exitCode} during start-up`);
  }
  return { url, databaseUrl, stop: () => stopProcess(child) };
}
