import { pathToFileURL } from 'node:url';

import type { Adapters } from './adapters';

const REQUIRED_METHODS = {
  smsSender: ['sendCode'],
  paymentProvider: ['createOrder', 'getOrder', 'verifyNotification', 'refund'],
} satisfies { [Name in keyof Adapters]: (keyof Adapters[Name])[] };

type UncheckedModule = Record<string, Record<string, unknown> | undefined>;

/** Imports the operator's module. `modulePath` is absolute or relative to the working directory. */
export async function loadAdapters(modulePath: string): Promise<Adapters> {
  const adapterModule = (await import(pathToFileURL(modulePath).href)) as UncheckedModule &
    Adapters;
  const missingMethods = Object.entries(REQUIRED_METHODS).flatMap(([exportName, methodNames]) =>
    methodNames
      .filter((methodName) => typeof adapterModule[exportName]?.[methodName] !== 'function')
      .map((methodName) => `${exportName}.${methodName}`),
  );
  if (missingMethods.length > 0)
    throw new Error(`${modulePath} does not export ${missingMethods.join(', ')}.`);
  return { smsSender: adapterModule.smsSender, paymentProvider: adapterModule.paymentProvider };
}
