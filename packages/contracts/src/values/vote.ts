/** One independent list's latest figure for an item, in the game's unit. */
export interface Vote {
  value: number;
  measuredAt: number;
  /** Its figure on the UTC day before that of `measuredAt`, if it was read on that day. */
  yesterday?: number | null;
  /** Likewise, seven days before. */
  weekAgo?: number | null;
}
