import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import type { Plugin } from 'esbuild';

import { buildServer } from '../../scripts/build-server';

/** Builds `entryPath` to main.mjs and the remote adapters to adapters.mjs in a new directory. */
export async function buildServerBundle(entryPath: string, plugins: Plugin[] = []) {
  // The bundle must be inside the repository to resolve its packages.
  await mkdir('.artifacts', { recursive: true });
  const directory = await mkdtemp(path.resolve('.artifacts/server-'));
  await buildServer({
    entryPoints: {
      main: path.resolve(entryPath),
      adapters: path.resolve('test/stand-ins/remote-adapters.ts'),
    },
    outdir: directory,
    outExtension: { '.js': '.mjs' },
    plugins,
  });
  return directory;
}
