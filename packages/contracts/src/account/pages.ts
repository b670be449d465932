/** The pages that the server publishes, by path. */
export const PUBLIC_PAGES = {
  privacy: '/privacy',
  terms: '/terms',
  deletion: '/delete-account',
} as const;
export type PublicPage = keyof typeof PUBLIC_PAGES;

export const UNOFFICIAL_NOTICE =
  'Evenhand is unofficial. It is not affiliated with or endorsed by Roblox or the makers of any ' +
  'game. It reads public lists only, and never touches a game.';
