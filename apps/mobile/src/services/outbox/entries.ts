import { CodeReportRequest, Slug } from '@evenhand/contracts';
import * as z from 'zod';

export const OutboxEntry = z.discriminatedUnion('kind', [
  CodeReportRequest.omit({ deviceId: true }).extend({
    kind: z.literal('code-report'),
    gameId: Slug,
    codeId: z.string(),
  }),
  z.object({ kind: z.literal('sync'), id: z.uuid() }),
]);
export type OutboxEntry = z.infer<typeof OutboxEntry>;

export type EntryOf<Kind> = Extract<OutboxEntry, { kind: Kind }>;

/** A sync sends whatever has changed by the time it runs, so one waiting is enough. */
export function enqueue(outbox: readonly OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const kept = entry.kind === 'sync' ? outbox.filter(({ kind }) => kind !== 'sync') : outbox;
  return [...kept, entry];
}
