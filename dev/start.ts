import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import dotenv from 'dotenv';

import { probePort, spawnDevServer, stopProcess, waitUntilReady } from './processes';
import { TEST_LOGINS } from './server/test-logins';

const children: ChildProcess[] = [];
let isStopping = false;

function stopAll(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  children.forEach((child) => void stopProcess(child));
}

/** Stops everything when `child` exits. Expo reads Ctrl-C as a key press and exits by itself. */
function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.once('exit', (exitCode) => stopAll(exitCode ?? 1));
}

function getLanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan found no IPv4 address. Join a network or set LAN_ADDRESS.');
  return address;
}

async function readFreePort(variable: string, defaultPort: number, host: string): Promise<number> {
  const port = Number(process.env[variable] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${variable} must be a port from 1 to 65535, got "${process.env[variable]}".`);
  }
  return probePort(host, port).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. Stop the process that listens on it, or choose another port:\n` +
        `  ${variable}=${port + 1} npm run dev`,
    );
  });
}

function spawnExpo(port: number, apiUrl: string, lanAddress: string | undefined): ChildProcess {
  const hostOption = lanAddress ? '--lan' : '--localhost';
  const expoArguments = ['start', hostOption, '--port', String(port)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: {
      // Expo then needs no account, no internet connection and no desktop.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    cwd: 'dev',
    stdio: 'inherit',
  });
}

function printInstructions(appPort: number, apiUrl: string, lanAddress: string | undefined): void {
  const phoneInstruction = lanAddress
    ? `http://${lanAddress}:${appPort}, in its browser or a development build`
    : 'restart with `npm run dev -- --lan`';
  const logins = TEST_LOGINS.map(({ role, phone }) => `  ${role.padEnd(8)} ${phone}`);
  console.log(`
Zoji is running. Ctrl-C stops it.

  Browser  http://localhost:${appPort}
  Phone    ${phoneInstruction}
  API      ${apiUrl}

  Test logins (the code appears here and on screen; any other mobile number signs up):
${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  dotenv.config({ quiet: true });
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = values.lan ? getLanAddress() : undefined;
  const apiHost = lanAddress ? '0.0.0.0' : '127.0.0.1';
  const apiPort = await readFreePort('PORT', 4000, apiHost);
  const appPort = await readFreePort('APP_PORT', 8081, lanAddress ? '0.0.0.0' : 'localhost');
  const apiUrl = `http://${lanAddress ?? apiHost}:${apiPort}`;

  // On failure the server prints its own explanation, and its exit ends this process.
  const serverEnv = { HOST: apiHost, PORT: String(apiPort) };
  const server = superviseProcess(spawnDevServer(serverEnv, ['ignore', 'inherit', 'inherit']));
  if (!(await waitUntilReady(server, `http://127.0.0.1:${apiPort}/health`)) || isStopping) return;

  const expo = superviseProcess(spawnExpo(appPort, apiUrl, lanAddress));
  if (!(await waitUntilReady(expo, `http://localhost:${appPort}/status`))) return;

  printInstructions(appPort, apiUrl, lanAddress);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  stopAll(1);
});
