import { foldWords } from '../core';

const WORDS = {
  divider: 'for vs versus',
  joiner: 'and nd plus with also',
  mine: 'my mine',
  theirs: 'their thier theirs there his her hers your yours ur',
  me: 'i im me we',
  them: 'they theyre them he hes him she shes someone',
  you: 'you u',
  gives:
    'give gives giving gave offer offers offering offered trade trades trading traded selling ft',
  gets: 'get gets getting got receive receiving want wants lf looking',
  chat: `a an the what this that it is are am was been being do doing did does should would will can of in to exchange
    return wfl w l win fair lose loss worth good accept ok pls plz please help hi hey guys thanks ty`,
};

/** What a word does in a trade when it is not part of a name. A mark, like a comma, joins too. */
export type Role = keyof typeof WORDS | 'mark';

export interface Token {
  /** Folded; empty for a mark or an emoji. */
  word: string;
  role: Role | null;
  raw: string;
  start: number;
}

const ROLES = new Map(
  Object.entries(WORDS).flatMap(([role, words]) =>
    words.split(/\s+/).map((word) => [word, role as Role]),
  ),
);

const QUESTION = /w(?:in)?(?:[ ,/]{1,3}(?:or )?(?:f(?:air)?|l(?:os[es])?)\b(?![-']))+/;
const ARROW = /-{0,3}[>=|\u2192\u2194\u21c4\u21c6\u27a1]+/;
export const MARK = /[+,;/\n]/;
const WORD =
  /[&*\u00d7]|\d{1,9}x(?=[a-z]{3})|[^\s+,;/&*\u00d7()[\]:?!<>=|\u2192\u2194\u21c4\u21c6\u27a1]+/;
const TOKEN = new RegExp(
  `(${QUESTION.source})|(${ARROW.source})|(${MARK.source})|${WORD.source}`,
  'gi',
);
const SYMBOLS = new Map([
  ['&', 'and'],
  ['*', 'x'],
  ['\u00d7', 'x'],
]);
const PUNCTUATION = /^[\ufe0f!-~\u00a1-\u00bf\u2000-\u206f]+$/;

/** `isName` lets an item that is called "Win" or "Help" outrank the small talk. */
export function tokenize(text: string, isName: (word: string) => boolean): Token[] {
  const tokens = [...text.matchAll(TOKEN)].flatMap((match): Token | [] => {
    const [raw, question, arrow, mark] = match;
    const word = SYMBOLS.get(raw) ?? foldWords(raw);
    const token = (role: Role | null) => ({ word, role, raw, start: match.index });
    if (question) return token('chat');
    if (arrow) return token('divider');
    if (mark) return token('mark');
    if (word === '' && PUNCTUATION.test(raw)) return [];
    const role = ROLES.get(word) ?? null;
    return token(role === 'chat' && isName(word) ? null : role);
  });
  const placed = tokens.map((token, at) => ({
    ...token,
    role: roleAmong(token, tokens[at - 1], tokens[at + 1]),
  }));
  return placed.some(({ role }) => role === 'divider') ? placed : withFourAsFor(placed);
}

/** "owl n crow", "is my owl worth a crow", "i got offered a crow". */
function roleAmong({ word, role }: Token, before?: Token, after?: Token): Role | null {
  const followsName = before?.role === null && !/^\d+x?$/.test(before.word);
  if (word === 'n' && followsName && (after?.role === null || after?.word === 'a')) return 'joiner';
  if (word === 'worth' && role === 'chat' && before?.role === null) return 'divider';
  if (word === 'offered' && /^(got|get|getting|was|been|being)$/.test(before?.word ?? ''))
    return 'gets';
  return role;
}

/** "owl 4 crow", as against "owl + 4 crows" or "me: owl 4 crows them: goat". */
function withFourAsFor(tokens: Token[]): Token[] {
  const four = tokens.findIndex(
    ({ word }, at) => word === '4' && tokens[at - 1]?.role === null && tokens[at + 1]?.word,
  );
  const names = (...roles: Token['role'][]) =>
    tokens.some(({ role }, at) => at !== four + 1 && roles.includes(role));
  if (names('me', 'mine') && names('them', 'theirs', 'gets')) return tokens;
  return tokens.map((token, at) => (at === four ? { ...token, role: 'divider' } : token));
}
