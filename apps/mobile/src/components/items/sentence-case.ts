/** Lists give their categories and rarities in lower case as often as not. */
export const sentenceCase = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
