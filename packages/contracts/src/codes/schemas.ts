import * as z from 'zod';
import { Instant, Slug } from '../core';

export const Code = z.object({
  id: z.string(),
  gameId: Slug,
  code: z.string(),
  reward: z.string(),
  firstSeenAt: Instant,
  lastWorkedAt: Instant.nullable(),
  worksCount: z.number().int(),
  failsCount: z.number().int(),
  status: z.enum(['active', 'likely_expired']),
});
export type Code = z.infer<typeof Code>;

export const CodeList = z.array(Code);

/** The body of `POST /codes/{id}/reports`. The reply is the code with its new counts. */
export const CodeReportRequest = z.object({
  id: z.uuid(),
  deviceId: z.string().min(8).max(128),
  worked: z.boolean(),
  createdAt: Instant,
});
export type CodeReportRequest = z.infer<typeof CodeReportRequest>;
