import type { Catalogue } from '../catalogue';
import {
  foldName,
  formOptions,
  makeForm,
  makeItemId,
  type FormAxis,
  type FormOption,
  type Item,
  onceFor,
} from '../core';

/** One way to take some words: a name, and the form written before or after it. */
export interface Reading {
  name: string[];
  optionIds: string[];
  formFollows: boolean;
}

const formSpellings = onceFor((axes: readonly FormAxis[]) =>
  axes
    .flatMap((axis) =>
      axis.options.flatMap(({ id, label, short, words }) =>
        [label, short, ...words].map((text) => ({ key: foldName(text), id, axis })),
      ),
    )
    .filter(({ key }) => key !== '')
    .sort((a, b) => b.key.length - a.key.length),
);

const FORM_WORD_COUNTS = [1, 2, 3, 4, 5, 6, 7];

/** The words as a bare name, then every way to take a form off their ends. */
export function readingsOf(axes: readonly FormAxis[], words: string[]): Reading[] {
  const readings: Reading[] = [{ name: words, optionIds: [], formFollows: false }];
  const add = (before: number, after: number) => {
    const end = words.length - after;
    const optionIds = readOptions(axes, [...words.slice(0, before), ...words.slice(end)].join(''));
    if (optionIds)
      readings.push({ name: words.slice(before, end), optionIds, formFollows: after > 0 });
    return optionIds !== null;
  };
  const counts = FORM_WORD_COUNTS.slice(0, words.length - 1);
  const leading = counts.filter((count) => add(count, 0));
  for (const after of counts.filter((count) => add(0, count))) {
    for (const before of leading) if (before + after < words.length) add(before, after);
  }
  return readings;
}

/** The options that spell out all of `text`, at most one from each axis: "nfr", "megaride". */
export function readOptions(
  axes: readonly FormAxis[],
  text: string,
  taken: FormAxis[] = [],
): string[] | null {
  if (text === '') return taken.length > 0 ? [] : null;
  for (const { key, id, axis } of formSpellings(axes)) {
    if (key[0] !== text[0] || !text.startsWith(key) || taken.includes(axis)) continue;
    const rest = readOptions(axes, text.slice(key.length), [...taken, axis]);
    if (rest) return [id, ...rest];
  }
  return null;
}

/** The family's item that has just these options, and is plain on every other axis. */
export const itemInForm = (
  catalogue: Catalogue,
  familyId: string,
  optionIds: readonly string[],
): Item | undefined =>
  catalogue.item(makeItemId(familyId, makeForm(catalogue.game.formAxes, optionIds)));

/** A form's option on every axis, the plain ones included. */
export const optionsOf = (axes: readonly FormAxis[], form: string): FormOption[] =>
  axes.flatMap((axis) => formOptions([axis], form)[0] ?? axis.options.slice(0, 1));
