import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Metafile } from 'esbuild';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');
export const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist');

/** Bundles the server's entries with `core`. Third-party packages load from node_modules. */
export async function buildServer(overrides: BuildOptions = {}): Promise<Metafile> {
  const manifest = await readFile(path.join(SERVER_DIRECTORY, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifest) as { dependencies: Record<string, string> };
  const { metafile } = await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: ['src/main.ts', 'src/staff-command.ts'],
    outdir: OUTPUT_DIRECTORY,
    external: Object.keys(dependencies).filter((name) => name !== '@zoji/core'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    ...overrides,
    metafile: true,
  });
  return metafile;
}
