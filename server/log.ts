/** Structured logs. */
import { pino, type Logger } from 'pino';

/** An error's other fields can hold the row, request or address that caused it. */
function withoutData(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { name, message, code, stack };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: withoutData } });
}
