/** Anything shorter is one slip away from too many names. */
export const SHORTEST_TYPO = 4;

/**
 * Whether `typed` is `name` but for one slip: a letter wrong, added, left out, or swapped with
 * the next.
 */
export const nearlyEquals = (typed: string, name: string): boolean =>
  Math.abs(typed.length - name.length) <= 1 && matchesPastSlip(typed, name, equals);

/** Whether `name` starts with `typed`, but for one slip. */
export const nearlyStarts = (typed: string, name: string): boolean =>
  name.length >= typed.length - 1 && matchesPastSlip(typed, name, starts);

const equals = (typed: string, name: string) => name === typed;
const starts = (typed: string, name: string) => name.startsWith(typed);

function matchesPastSlip(typed: string, name: string, matches: typeof equals): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === name[at]) at += 1;
  const typedRest = typed.slice(at + 1);
  const nameRest = name.slice(at + 1);
  return (
    matches(typedRest, nameRest) ||
    matches(typedRest, name.slice(at)) ||
    matches(typed.slice(at), nameRest) ||
    (typed[at] === name[at + 1] &&
      typed[at + 1] === name[at] &&
      matches(typed.slice(at + 2), name.slice(at + 2)))
  );
}
