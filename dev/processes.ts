import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Binds and releases `port`, and returns it. Port 0 selects any. Rejects if the port is in use. */
export async function probePort(host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Starts the development API. The working directory must be the repository root. */
export function spawnDevServer(env: Record<string, string>, stdio: StdioOptions): ChildProcess {
  return spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...process.env, ...env },
    stdio,
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Polls `url` until it answers 2xx. Returns false if `child` exits first. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<boolean> {
  while (isRunning(child)) {
    const response = await fetch(url, { method: 'HEAD' }).catch(() => null);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}
