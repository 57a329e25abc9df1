import { randomBytes } from 'node:crypto';

import type { ServerContext } from '@zoji/server/context';
import { createContext } from '@zoji/server/create-context';
import { DEFAULT_LIMITS } from '@zoji/server/http/limits';
import { createLogger } from '@zoji/server/logger';
import { startServer } from '@zoji/server/start-server';

import { AdjustableClock } from './adjustable-clock';
import { ConsoleSmsSender } from './console-sms-sender';
import { createControlRouter, type StandIns } from './controls';
import { DATABASE_URL } from './environment';
import { markDatabaseSeeded, prepareDatabase, SetupError } from './prepare-database';
import { seedBookings } from './seed-bookings';
import { seedCatalogue } from './seed-catalogue';
import { seedMessages } from './seed-messages';
import { insertUser } from './seed-users';
import { SimulatedPaymentProvider } from './simulated-payment-provider';
import { TEST_LOGINS } from './test-logins';

const { HOST = '127.0.0.1', PORT = '4000', WEB_ROOT, SAMPLE_DATA } = process.env;

/** Expo serves the app from another port of this machine, on loopback or a private network. */
const LOCAL_ORIGIN =
  /^http:\/\/(localhost|((127|10)\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)(\.\d+){2})(:\d+)?$/;

async function seedSampleData(context: ServerContext, standIns: StandIns): Promise<void> {
  console.log('Adding the sample data…');
  const [staffLogin, renterLogin] = TEST_LOGINS;
  const staff = await insertUser(context, staffLogin);
  await insertUser(context, renterLogin);
  await seedBookings(context, standIns, await seedCatalogue(context), staff);
  await seedMessages(context, standIns, staff);
}

async function startDevelopmentServer(): Promise<void> {
  const { isSeeded } = await prepareDatabase(DATABASE_URL);
  const standIns: StandIns = {
    clock: new AdjustableClock(),
    smsSender: new ConsoleSmsSender(),
    paymentProvider: await SimulatedPaymentProvider.connect(DATABASE_URL),
  };
  const context = await createContext({
    ...standIns,
    clock: standIns.clock.getTime,
    databaseUrl: DATABASE_URL,
    logger: createLogger('warn'),
    limits: { ...DEFAULT_LIMITS, maxMessagesPerHour: null },
    codeSecret: randomBytes(32).toString('hex'),
  });

  if (!isSeeded) {
    if (SAMPLE_DATA !== 'off') await seedSampleData(context, standIns);
    await markDatabaseSeeded(DATABASE_URL);
  }

  const port = await startServer(context, {
    databaseUrl: DATABASE_URL,
    host: HOST,
    port: Number(PORT),
    webRoot: WEB_ROOT,
    corsOrigins: [LOCAL_ORIGIN],
    additionalRoutes: createControlRouter(standIns),
  });
  console.log(`Zoji API listening on http://${HOST}:${port}`);
}

startDevelopmentServer().catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE')
    console.error(`Port ${PORT} is in use. Stop that process, or set PORT.`);
  else console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
