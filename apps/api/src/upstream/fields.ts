/** The most characters that each field of a row may have. */
export const MAX_LENGTH = {
  id: 200,
  name: 120,
  form: 40,
  alias: 60,
  category: 60,
  rarity: 60,
  demand: 30,
  code: 64,
  reward: 300,
  shop: 60,
} as const;

const MAX_ADDRESS_LENGTH = 2000;

/** A full http or https address without a password, or undefined for anything else. */
export function webAddress(text: unknown, base?: string): string | undefined {
  const url = typeof text === 'string' && text ? URL.parse(text, base) : null;
  if (!url) return undefined;
  const { protocol, username, password, href } = url;
  const usable = /^https?:$/.test(protocol) && !username && !password;
  return usable && href.length <= MAX_ADDRESS_LENGTH ? href : undefined;
}

export const capitalise = (text: string): string =>
  text
    .split(' ')
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
