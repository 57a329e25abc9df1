import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';

import type { Adapters } from './adapters';
import type { Limiters } from './http/limits';

/** Returns the current time in epoch milliseconds. Every booking rule reads this clock. */
export type Clock = () => number;

/** The dependencies of every handler, action and job. */
export interface ServerContext extends Adapters {
  dataSource: DataSource;
  clock: Clock;
  logger: Logger;
  limiters: Limiters;
  maxHoldsPerDay: number;
  maxMessagesPerHour: number | null;
  /** The HMAC key for sign-in codes. */
  codeSecret: string;
}
