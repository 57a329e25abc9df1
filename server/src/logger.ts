import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** A bearer credential, or a bare string as long as a session token. */
const TOKEN_PATTERN = /Bearer \S+|[\w-]{43,}/gi;
/** Six or more digits, however they are grouped: a sign-in code or a phone number. */
const LONG_NUMBER_PATTERN = /\d(?:[ -]?\d){5,}/g;

/** Adapter and driver errors can quote the values that they were given. */
function redactSecrets(text: string): string {
  return text.replace(TOKEN_PATTERN, '[redacted]').replace(LONG_NUMBER_PATTERN, '[redacted]');
}

/** Keeps only the stack and the causes: other properties hold query parameters and headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: redactSecrets(String(error)) };
  return {
    stack: redactSecrets(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log failures under the `error` key, which is the one that is redacted. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
