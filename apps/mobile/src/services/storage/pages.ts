import type { Device, KeyValueStorage } from '@/ports/device';

/** Under 1 MB even at three bytes each. Android cannot read back a value past about 2 MB. */
const PAGE_CHARS = 300_000;

/** Never cuts an emoji in two: half of one does not survive the trip to native storage. */
export function splitText(text: string): string[] {
  const pages: string[] = [];
  for (let from = 0; from < text.length;) {
    const cut = from + PAGE_CHARS;
    const to = (text.codePointAt(cut - 1) ?? 0) > 0xffff ? cut + 1 : cut;
    pages.push(text.slice(from, to));
    from = to;
  }
  return pages;
}

/**
 * Values that are written once, each under a new key. They take effect only when one small value
 * that names them is written, so a kill at any point leaves either the old data or the new.
 */
export function pagesUnder({ storage, newId }: Device, prefix: string) {
  return {
    async add(text: string): Promise<string> {
      const page = newId().slice(-12);
      await storage.setItem(prefix + page, text);
      return page;
    },
    /** The pages' text joined, or null if one is missing. */
    async read(pages: readonly string[]): Promise<string | null> {
      const texts = await Promise.all(pages.map((page) => storage.getItem(prefix + page)));
      return texts.includes(null) ? null : texts.join('');
    },
    /** Never fails: whatever stays behind goes with the next call. */
    keepOnly: (pages: readonly string[]): Promise<void> =>
      removeUnder(storage, prefix, new Set(pages)).catch(() => undefined),
  };
}
export type Pages = ReturnType<typeof pagesUnder>;

async function removeUnder(storage: KeyValueStorage, prefix: string, kept: ReadonlySet<string>) {
  const keys = await storage.getAllKeys();
  const spent = keys.filter((key) => key.startsWith(prefix) && !kept.has(key.slice(prefix.length)));
  await Promise.all(spent.map((key) => storage.removeItem(key)));
}
