import { type Code, toInstant } from '@evenhand/contracts';
import { enqueue } from '../outbox/entries';
import type { Runtime } from '../runtime';
import type { CodeAnswer } from '../storage/schema';

/** Saved, because people leave for the game to try a code. A code is answered for only once. */
export const askAbout = ({ store }: Runtime, { id, gameId, code }: Code) =>
  store.tryUpdate(({ codeAnswers }) =>
    codeAnswers[id] ? {} : { pendingQuestion: { gameId, codeId: id, code } },
  );

export const skipQuestion = ({ store }: Runtime) =>
  store.tryUpdate(() => ({ pendingQuestion: null }));

/** One write closes the question and queues its report, so a double tap reports once. */
export const answerQuestion = (
  { store, clock, newId, queryClient, queries }: Runtime,
  worked: boolean,
) =>
  store.tryUpdate(({ pendingQuestion, codeAnswers, outbox }) => {
    if (!pendingQuestion) return {};
    const { gameId, codeId } = pendingQuestion;
    const codes = queryClient.getQueryData(queries.codes(gameId).queryKey);
    const countBefore = codes?.find(({ id }) => id === codeId)?.[countField(worked)];
    const report = { worked, createdAt: toInstant(clock.now()) };
    return {
      pendingQuestion: null,
      codeAnswers: { ...codeAnswers, [codeId]: { ...report, countBefore, synced: false } },
      outbox: enqueue(outbox, { kind: 'code-report', id: newId(), gameId, codeId, ...report }),
    };
  });

/**
 * A code with the user's unsent answer counted in. The server may have counted it already and
 * lost its reply, so the answer lifts the count only to one more than it was when given.
 */
export function withOwnAnswer(code: Code, answer: CodeAnswer | undefined): Code {
  if (!answer || answer.synced) return code;
  const { worked, createdAt, countBefore = 0 } = answer;
  const count = countField(worked);
  const isLatest = worked && createdAt > (code.lastWorkedAt ?? '');
  return {
    ...code,
    [count]: Math.max(code[count], countBefore + 1),
    lastWorkedAt: isLatest ? createdAt : code.lastWorkedAt,
  };
}

const countField = (worked: boolean) => (worked ? 'worksCount' : 'failsCount');
