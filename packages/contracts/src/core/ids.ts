import * as z from 'zod';

/** The id of a game, a list or a shop. */
export const Slug = z
  .string()
  .max(48)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters, digits and hyphens, as in adopt-me');

/**
 * `<game>_<family number>` for a plain item, with `_<form>` after it for any other form:
 * `adopt-me_412_neon-flyride`. A family's id is the id of its plain form, whether or not
 * that form exists.
 */
export const ItemId = z
  .string()
  .max(160)
  .regex(/^[a-z0-9-]+_[1-9]\d{0,8}(_[a-z0-9-]+)?$/, 'Not an item id');

export const makeFamilyId = (gameId: string, familyNumber: number): string =>
  `${gameId}_${familyNumber}`;

export const makeItemId = (familyId: string, form: string): string =>
  form ? `${familyId}_${form}` : familyId;

export function splitItemId(itemId: string) {
  const [gameId = '', number = '', form = ''] = itemId.split('_');
  const familyNumber = Number(number);
  return { gameId, familyId: makeFamilyId(gameId, familyNumber), familyNumber, form };
}
