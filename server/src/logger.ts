import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Adapter and driver errors can quote a phone number or a sign-in code. */
function redactLongNumbers(text: string): string {
  return text.replace(/\d(?: ?\d){5,}/g, '[redacted]');
}

/** Keeps only the stack and the causes: other properties hold query parameters and headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactLongNumbers(String(error)) };
  return {
    stack: redactLongNumbers(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log failures under the `error` key, which is the one that is redacted. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
