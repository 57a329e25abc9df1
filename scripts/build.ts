// Usage: npm run build [-- ENTRY_DIRECTORY]
// ENTRY_DIRECTORY is the Expo project whose index.ts starts the app. The default is mobile/.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { buildServer, OUTPUT_DIRECTORY } from './build-server';

const entryDirectory = path.resolve(process.argv[2] ?? 'mobile');
if (!existsSync(path.join(entryDirectory, 'package.json'))) {
  console.error(
    `The entry directory ${entryDirectory} has no package.json. See docs/going-live.md.`,
  );
  process.exit(1);
}

await buildServer();

// --clear, because Metro's cache keeps the EXPO_PUBLIC_* values of an earlier build.
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(
  process.execPath,
  [
    expoCli,
    'export',
    '--clear',
    '--platform',
    'web',
    '--output-dir',
    path.join(OUTPUT_DIRECTORY, 'web'),
  ],
  {
    cwd: entryDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
);
