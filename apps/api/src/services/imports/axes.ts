import type { FormAxis } from '@evenhand/contracts';

const optionIds = (axes: readonly FormAxis[]): string[] =>
  axes.flatMap(({ options }) => options.map(({ id }) => id));

/**
 * A game's axes with those that a reading brought, and the ids of the options that this adds.
 * A held reading's axes may lack what other imports have added since, so they never just replace.
 */
export function growAxes(stored: readonly FormAxis[], brought: readonly FormAxis[] = []) {
  const known = new Set(optionIds(stored));
  const grown = stored.map((axis) => {
    const options = brought.find(({ id }) => id === axis.id)?.options ?? [];
    return { ...axis, options: [...axis.options, ...options.filter(({ id }) => !known.has(id))] };
  });
  const axes = [...grown, ...brought.filter((axis) => !stored.some(({ id }) => id === axis.id))];
  return { axes, added: optionIds(axes).filter((id) => !known.has(id)) };
}

/** Removes options. An axis keeps its plain option for as long as it has another. */
export const shrinkAxes = (axes: readonly FormAxis[], removed: readonly string[]): FormAxis[] =>
  axes
    .map((axis) => ({
      ...axis,
      options: axis.options.filter(({ id }, at) => at === 0 || !removed.includes(id)),
    }))
    .filter(({ options }) => options.length > 1);
