import type { Context } from '../../context';
import { changeGame, touchGame } from '../games';
import type { FamilyBook } from './family-book';
import { loadFamilyBook, saveFamilies } from './store';

/** Edits a game's families under its lock, then saves them. */
export const editFamilies = <T>(
  outer: Context,
  gameId: string,
  edit: (book: FamilyBook, ctx: Context) => T | Promise<T>,
) =>
  changeGame(outer, gameId, async (ctx) => {
    const book = await loadFamilyBook(ctx.db, gameId);
    const result = await edit(book, ctx);
    await saveFamilies(ctx.db, book.changes());
    await touchGame(ctx, gameId);
    return result;
  });
