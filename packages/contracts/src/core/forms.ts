import * as z from 'zod';

export const FormOption = z.object({
  /** Unique across a game's axes, and part of item ids, so it never changes. */
  id: z.string().regex(/^[a-z0-9]+$/),
  label: z.string(),
  /** Traders join these in axis order: "n" and "fr" make "nfr". May be empty. */
  short: z.string(),
  /** Other ways that traders write it, such as "perma". */
  words: z.array(z.string()),
});
export type FormOption = z.infer<typeof FormOption>;

/** One way in which a game's items vary. Its first option is the plain one. */
export const FormAxis = z.object({
  id: z.string(),
  name: z.string(),
  options: z.array(FormOption).min(1),
});
export type FormAxis = z.infer<typeof FormAxis>;

/** The form made of these options: those that are not plain, in axis order. Plain is "". */
export function makeForm(axes: readonly FormAxis[], optionIds: readonly string[]): string {
  return markedOptions(axes, optionIds)
    .map((option) => option.id)
    .join('-');
}

/** The options that set a form apart from the plain one. */
export const formOptions = (axes: readonly FormAxis[], form: string): FormOption[] =>
  form ? markedOptions(axes, form.split('-')) : [];

/** "Neon Fly Ride", or "" for the plain form. */
export const formLabel = (axes: readonly FormAxis[], form: string): string =>
  formOptions(axes, form)
    .map((option) => option.label)
    .join(' ');

/** "Neon Fly Ride Frost Dragon". */
export const nameWithForm = (
  axes: readonly FormAxis[],
  familyName: string,
  form: string,
): string => (form ? `${formLabel(axes, form)} ${familyName}` : familyName);

function markedOptions(axes: readonly FormAxis[], optionIds: readonly string[]): FormOption[] {
  return axes.flatMap(
    (axis) => axis.options.find((option, at) => at > 0 && optionIds.includes(option.id)) ?? [],
  );
}
