export const termsUnknown = (site: string): string =>
  `No terms for automated reading were found on ${site}, which is not permission. ` +
  'Ask its owners before you rely on it.';
