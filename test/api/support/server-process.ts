import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished } from 'vitest';

import { createTestDatabase } from '../../support/database';

export const POLL_OPTIONS = { timeout: 45_000 };
const LISTENING_PATTERN = /listening on (http:\/\/[\d.:]+)/;

/** Collects the output of a server process, and kills it when the test ends. */
export function watchProcess(child: ChildProcess) {
  let output = '';
  for (const stream of [child.stdout!, child.stderr!])
    stream.on('data', (data) => (output += data));
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });

  async function waitForOutput(pattern: RegExp) {
    await expect.poll(() => output, POLL_OPTIONS).toMatch(pattern);
    return pattern.exec(output)!;
  }

  return {
    child,
    waitForOutput,
    waitForUrl: async () => (await waitForOutput(LISTENING_PATTERN))[1],
    waitForExit: () => exit,
  };
}

/** Returns the URL of an empty database that is dropped when the test ends. */
export async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(async () => void (await database.drop()));
  return database.url;
}
