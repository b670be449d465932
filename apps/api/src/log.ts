import { pino, stdTimeFunctions, type DestinationStream, type Logger } from 'pino';
import { errorCode, isDatabaseOutage, withoutQuery } from './db/failures';
import { Problem } from './lib/problem';

/** Chosen fields only: libraries hang rows, replies and whole connections on their errors. */
function describeError(thrown: unknown) {
  const error = withoutQuery(thrown);
  if (!(error instanceof Error)) return { message: String(error) };
  const isExpected = thrown instanceof Problem || isDatabaseOutage(thrown);
  return {
    code: errorCode(error) || undefined,
    message: error.message,
    stack: isExpected ? undefined : error.stack,
  };
}

/** One JSON object a line, on standard output unless told otherwise. */
export const createLog = (level: string, to?: DestinationStream): Logger =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    to,
  );
