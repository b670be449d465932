import { otherSide, type TradeSide } from '../trade';
import type { Phrase } from './phrases';
import type { Role } from './tokens';

/** Phrases that follow one another with no joining word between them. */
export interface Run {
  phrases: Phrase[];
  side: TradeSide;
  /** A second "for" before them, which a trade has no place for. */
  strayDivider: Phrase | undefined;
}

const dividerIn = (lead: Phrase[]) => lead.find(({ role }) => role === 'divider');

/** What comes first is given and "for" changes sides, unless the words say whose it is. */
export function assignSides(phrases: Phrase[]): Run[] {
  const runs = splitIntoRuns(phrases);
  const divide = runs.findIndex(({ lead }, at) => at > 0 && dividerIn(lead));
  // "You give" is the reader, as on the Trade screen, unless the writer also says "I" or "my".
  const you = phrases.some(({ role }) => role === 'me' || role === 'mine') ? 'them' : 'me';
  let side = otherSide(sideNamed(runs[divide]?.lead ?? [], you) ?? 'get');
  return runs.map(({ lead, body }, at) => {
    const named = sideNamed(lead, you);
    side = named ?? (at === divide ? otherSide(side) : side);
    const strayDivider = divide > 0 && at > divide && !named ? dividerIn(lead) : undefined;
    return { phrases: body, side, strayDivider };
  });
}

/** Each run with the words that lead up to it. */
function splitIntoRuns(phrases: Phrase[]) {
  const runs: { lead: Phrase[]; body: Phrase[] }[] = [];
  let lead: Phrase[] = [];
  for (const phrase of phrases) {
    const last = runs.at(-1);
    if (phrase.role) lead.push(phrase);
    else if (last && lead.length === 0) last.body.push(phrase);
    else {
      runs.push({ lead, body: [phrase] });
      lead = [];
    }
  }
  return runs;
}

function sideNamed(lead: Phrase[], you: Role): TradeSide | null {
  const among = (...roles: Role[]) =>
    lead.flatMap(({ role }) => (role && roles.includes(role) ? role : []));
  const owner = among('mine', 'theirs').at(-1);
  if (owner) return owner === 'mine' ? 'give' : 'get';

  const [subject] = among('me', 'them', 'you').map((role) => (role === 'you' ? you : role));
  const verb = among('gives', 'gets').at(-1);
  if (!verb) return subject ? (subject === 'me' ? 'give' : 'get') : null;
  // "Good trade?" names no side.
  if (!subject) return verb === 'gets' ? 'get' : null;
  return (verb === 'gives') === (subject === 'them') ? 'get' : 'give';
}
