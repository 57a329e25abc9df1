import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { probePort, waitUntilReady } from '../../../dev/processes';
import { createTestDatabase } from '../../support/database';
import { readOperatorFiles, readShellScript } from '../../support/going-live-page';
import { runShellScript } from './commands';
import { startVendorSimulator } from './vendor-simulator';

export interface Deployment {
  url: string;
  directory: string;
  vendor: Awaited<ReturnType<typeof startVendorSimulator>>;
}

/** Copies the tracked files except dev/, test/ and bench/, and adds the operator's files. */
async function writeSourceTree(directory: string) {
  const listing = execFileSync('git', ['ls-files', '-z', ':!dev', ':!test', ':!bench']);
  for (const filePath of listing.toString().split('\0').filter(Boolean)) {
    await cp(filePath, path.join(directory, filePath));
  }
  await mkdir(path.join(directory, 'operator'));
  for (const { filePath, content } of readOperatorFiles()) {
    await writeFile(path.join(directory, filePath), content);
  }
}

/** Runs the Start commands in their own process group, because npm and sh wrap the server. */
async function startServer(url: string, cwd: string, env: NodeJS.ProcessEnv) {
  const child = spawn('sh', ['-ec', readShellScript('Start')], { cwd, env, detached: true });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  if (!(await waitUntilReady(child, `${url}/health`))) {
    throw new Error(`The Start commands exited with code ${child.exitCode}.`);
  }
  return {
    async stop() {
      process.kill(-child.pid!, 'SIGTERM');
      await once(child, 'close');
    },
  };
}

/** Follows docs/going-live.md in a temporary directory, and calls `use` with the running result. */
export async function withDeployment(use: (deployment: Deployment) => Promise<void>) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'zoji-release-'));
  const directory = path.join(temporaryDirectory, 'zoji');
  const port = await probePort('127.0.0.1', 0);
  const url = `http://127.0.0.1:${port}`;
  const vendor = await startVendorSimulator(`${url}/payments/notify`);
  const database = await createTestDatabase();
  const env = {
    ...process.env,
    ...vendor.settings,
    DATABASE_URL: database.url,
    ZOJI_ADAPTERS: 'operator/adapters.mjs',
    ZOJI_CODE_SECRET: randomUUID(),
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: 'warn',
    // The build clears Metro's cache, which is in TMPDIR and shared with other builds.
    TMPDIR: temporaryDirectory,
    npm_config_prefer_offline: 'true',
    npm_config_audit: 'false',
  };

  try {
    await writeSourceTree(directory);
    await runShellScript(readShellScript('Build'), directory, env);
    const server = await startServer(url, directory, env);
    await use({ url, directory, vendor });
    await server.stop();
  } finally {
    vendor.stop();
    await database.drop();
    await rm(temporaryDirectory, { recursive: true });
  }
}
