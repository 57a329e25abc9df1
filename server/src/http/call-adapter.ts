import pTimeout from 'p-timeout';

/** Short enough for two consecutive calls to finish within the app's 15-second timeout. */
const ADAPTER_TIMEOUT_MS = 6000;

/**
 * Runs an operator's adapter with a timeout. Its error is wrapped, so that a vendor's HTTP status
 * is never mistaken for a fault in the client's request.
 */
export async function callAdapter<Result>(
  methodName: string,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(call(), { milliseconds: ADAPTER_TIMEOUT_MS });
  } catch (cause) {
    throw new Error(`Adapter call ${methodName} failed.`, { cause });
  }
}
