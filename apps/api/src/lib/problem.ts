import type { ErrorCode } from '@evenhand/contracts';

/** A failure whose message is fit to show. Its code, never its text, picks the HTTP status. */
export class Problem extends Error {
  override readonly name = 'Problem';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, details);
  }
}
