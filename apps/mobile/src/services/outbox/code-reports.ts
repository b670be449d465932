import { type Backend, isFinal } from '@/ports/backend';
import type { CacheParts } from '../cache/queries';
import type { UserStore } from '../storage/store';
import type { EntryOf } from './entries';

interface Parts extends CacheParts {
  backend: Backend;
  store: UserStore;
}

export async function sendCodeReport(
  { backend, store, queryClient, queries }: Parts,
  { id, gameId, codeId, worked, createdAt }: EntryOf<'code-report'>,
): Promise<void> {
  const { deviceId } = store.get();
  try {
    const counted = await backend.reportCode(codeId, { id, deviceId, worked, createdAt });
    const { queryKey } = queries.codes(gameId);
    // A list already on its way may have been read before this report was counted.
    if (queryClient.getQueryData(queryKey)) await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      (codes) => codes?.map((code) => (code.id === codeId ? counted : code)),
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
    void queryClient.refetchQueries({ queryKey, type: 'active' });
  } catch (error) {
    if (!isFinal(error)) throw error;
  }
  await store.update(({ codeAnswers }) => ({
    codeAnswers: {
      ...codeAnswers,
      [codeId]: { ...codeAnswers[codeId], worked, createdAt, synced: true },
    },
  }));
}
