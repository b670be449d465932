import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { casesOf } from '../support/bad-input';
import { failureOf, LISTS, spoiledList } from '../support/bad-lists';
import { heapOf, launch } from '../support/processes';

const SWOLLEN_LISTS = fileURLToPath(new URL('../support/swollen-lists.ts', import.meta.url));

test.each(LISTS)('the reader of $id reads or refuses any spoiled text', (list) => {
  expect(casesOf(spoiledList(list), 500).flatMap((text) => failureOf(list, text) ?? [])).toEqual(
    [],
  );
});

test('texts built to swell or to stall a reader end within a 256 MB heap', async () => {
  const reading = launch([process.execPath, '--import', 'tsx', SWOLLEN_LISTS], heapOf(256));
  onTestFinished(() => reading.kill());
  expect([await reading.exited, reading.errors], reading.lines.at(-1)).toEqual([0, []]);
}, 180_000);
