import { plural } from '@evenhand/contracts';
import { MIN_SAMPLE, referenceOf } from './compare';
import { checkUnit } from './guards';
import type { ImportPlan } from './plan';

const MAX_WARNINGS = 20;

/** An import's warnings. Those about the list as a whole come first, so that none is cut off. */
export function warningsOf(plan: ImportPlan): string[] {
  const ofList = [...suspectedCopies(plan), ...missingRatio(plan), ...otherUnits(plan)];
  const all = [...new Set([...ofList, ...plan.report.warnings])];
  const more = all.length - MAX_WARNINGS;
  return more > 0 ? [...all.slice(0, MAX_WARNINGS), `And ${plural(more, 'more warning')}.`] : all;
}

const suspectedCopies = ({ lists, source }: ImportPlan): string[] =>
  lists.flatMap(({ source: { id, suspectedCopyOf } }) =>
    suspectedCopyOf && [id, suspectedCopyOf].includes(source.id)
      ? `${id} looks like a copy of ${suspectedCopyOf}. It votes until it is marked as one.`
      : [],
  );

const missingRatio = ({ own: { source } }: ImportPlan): string[] =>
  source.ownUnit && source.ratio === null
    ? [
        `Its figures wait for a ratio, which takes ${MIN_SAMPLE} items shared with the reference list.`,
      ]
    : [];

/** Lists that were imported before the reference list had nothing to be held up to. */
function otherUnits({ own, lists }: ImportPlan): string[] {
  if (referenceOf(lists) !== own) return [];
  return lists.flatMap((list) => {
    const { doubt } = checkUnit(list, lists);
    return doubt ? `${list.source.id}: ${doubt}` : [];
  });
}
