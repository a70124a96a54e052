import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Keeps only the stack, because pg and HTTP clients attach row values and requests to errors. */
export function serializeError(error: Partial<Error>): { stack: string | undefined } {
  return { stack: error.stack };
}

export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
