// Lists name their pictures after their items, so thousands of addresses share a few patterns.
const SPELLINGS: [mark: string, spell: (name: string) => string][] = [
  ['{name}', (name) => name.replaceAll(' ', '%20')],
  ['{as-is}', (name) => name],
  ['{snake}', (name) => name.replaceAll(' ', '_')],
  ['{slug}', (name) => name.toLowerCase().replaceAll(' ', '-')],
];

export function toImagePattern(url: string, name: string): string {
  // "%7B" is the same address, and cannot be taken for a mark.
  const address = url.replaceAll('{', '%7B');
  for (const [mark, spell] of SPELLINGS) {
    const spelling = spell(name);
    const at = address.lastIndexOf(spelling);
    if (at >= 0) return address.slice(0, at) + mark + address.slice(at + spelling.length);
  }
  return address;
}

export function fromImagePattern(pattern: string, name: string): string {
  const used = SPELLINGS.find(([mark]) => pattern.includes(mark));
  return used ? pattern.replace(used[0], () => used[1](name)) : pattern;
}
