import { foldName, foldWords } from '@evenhand/contracts';

/** Whether a query is part of a game's name, or starts its initials: "mm2", "ps99". */
export function matchesGame(name: string, query: string): boolean {
  const wanted = foldName(query);
  const initials = foldWords(name).replace(/(\d+|\S)\S* ?/g, '$1');
  return foldName(name).includes(wanted) || initials.startsWith(wanted);
}
