import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const BUILD_TIMEOUT_MS = 20 * 60_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Returns the standard output of `script`. Rejects at its first failing command. */
export async function runShellScript(script: string, cwd: string, env: NodeJS.ProcessEnv) {
  const { stdout } = await promisify(execFile)('sh', ['-ec', script], {
    cwd,
    env,
    timeout: BUILD_TIMEOUT_MS,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Runs the Expo CLI on the release entry, without network access. */
export function runExpo(commandLine: string) {
  return runShellScript(`npx expo ${commandLine}`, 'mobile', {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}
