import { startOfUtcDay, type Catalogue, type SourceValue } from '@evenhand/contracts';
import { useEffect } from 'react';
import { useCatalogue, useItemValues } from './use-game-data';

const figures = (sources: readonly SourceValue[]) =>
  sources
    .map(({ sourceId, value }) => `${sourceId}=${value}`)
    .sort()
    .join();

/**
 * An item's price comes from the catalogue, as a trade's does, so the two never differ and it is
 * there offline. The item's own reply adds detail for as long as it speaks of the same figures.
 */
export function useItemPrice(catalogue: Catalogue, itemId: string, now: number) {
  const { refetch } = useCatalogue(catalogue.game.id);
  const { data: reply, status, offlineSince } = useItemValues(itemId);
  const value = catalogue.value(itemId, now);
  const listed = catalogue.sources(itemId);
  const outOfStep = reply !== undefined && figures(reply.sources) !== figures(listed);
  const detail = outOfStep ? undefined : reply;

  // Reading the catalogue again either brings it up to date or puts up the offline note.
  const suspect = outOfStep || status === 'failed' || offlineSince !== null;
  useEffect(() => {
    if (suspect) void refetch();
  }, [suspect, refetch]);

  const sources = listed.map((source) => {
    const more = detail?.sources.find(({ sourceId }) => sourceId === source.sourceId);
    return more ? { ...source, listedValue: more.listedValue, changedAt: more.changedAt } : source;
  });
  // A reply saved on an earlier day measured its 30 days up to that day.
  const current = detail?.sources.some(
    ({ measuredAt }) => Date.parse(measuredAt) >= startOfUtcDay(now),
  );
  return { value, sources, change30d: detail && current ? detail.change30d : null };
}
