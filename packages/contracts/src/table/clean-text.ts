const UNTIDY = /[^ -~]| {2}/;
// Controls, direction marks and zero-width spaces. Joiners stay, since emoji need them.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;
// eslint-disable-next-line no-control-regex
const TERMINAL_COLOURS = /\x1b\[[\d;]*m/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

/** Text from outside as one tidy line that any store accepts. */
export function cleanText(text: string): string {
  if (!UNTIDY.test(text)) return text.trim();
  return text
    .replace(TERMINAL_COLOURS, '')
    .replace(INVISIBLE, '')
    .replace(SURROGATES, '$1')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}
