const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const COUNT = /^(?:(\d+) ?x|x ?(\d+)|(\d{1,3}))$/;

export interface Counted {
  quantity: number;
  words: string[];
  /** The count is on the end where people seldom put it: "x2 owl", "owl 2x". */
  unusual: boolean;
}

/** The words as one of something, then every way to take a count off either end of them. */
export function countsOf(words: string[]): Counted[] {
  const [first = '', ...rest] = words;
  // Traders write "2x Money" as "x2 money" too.
  const whole = [first.replace(/^x(\d+)$/, '$1x'), ...rest];
  const counts: Counted[] = [{ quantity: 1, words, unusual: false }];
  if (whole[0] !== first) counts.push({ quantity: 1, words: whole, unusual: true });

  for (const length of [1, 2].filter((taken) => taken < words.length)) {
    const before = words.slice(0, length).join(' ');
    const leading = NUMBER_WORDS.indexOf(before) + 1 || readCount(before);
    if (leading !== null) {
      counts.push({ quantity: leading, words: words.slice(length), unusual: before[0] === 'x' });
    }
    const after = words.slice(-length).join(' ');
    const trailing = readCount(after);
    if (trailing !== null) {
      counts.push({
        quantity: trailing,
        words: words.slice(0, -length),
        unusual: after[0] !== 'x',
      });
    }
  }
  return counts;
}

/** Four digits without an "x" are a year. */
function readCount(text: string): number | null {
  const match = COUNT.exec(text);
  return match && Number(match[1] ?? match[2] ?? match[3]);
}
