import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { cleanText, readTable, TableError } from '.';

const SHAPE = { required: ['name', 'value'], optional: ['image_url'] };
const cellsOf = (text, shape = SHAPE) => readTable(text, shape).rows.map((row) => row.cells);
const CLEAN = 'name,value,image_url\nCafé Owl,"2,175",a\nFox,3,\n';

describe('files as people save them', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'byte-order mark': `\ufeff${CLEAN}`,
      'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
      'mixed line ends': CLEAN.replace('\n', '\r').replace('\n', '\r\n'),
      'no final line end': CLEAN.trimEnd(),
      'separate accents': CLEAN.normalize('NFD'),
      'no-break space and NUL': CLEAN.replace(' Owl', '\u00a0Owl\0'),
      'terminal colours': CLEAN.replace('Fox', '\x1b[32mFox\x1b[0m'),
      'titles above': `[Updated] "Pet" values, by name\n\n,,\n${CLEAN}`,
      'empty rows': `${CLEAN.replace('\nFox', '\n\n  \n,,\nFox')},,\n\n`,
      'sep line': 'sep=;\nname;value;image_url\nCafé Owl;2,175;a\nFox;3;\n',
      tabs: 'name\tvalue\timage_url\nCafé Owl\t2,175\ta\nFox\t3\t\n',
      'header in words': CLEAN.replace('name,value,image_url', '"NAME", Value ,Image URL'),
      'spaces after commas': 'name, value, image_url\n"Café Owl", "2,175", a\nFox, 3, \n',
      'other order and extra column': 'image_url,x,value,name\na,1,"2,175",Café Owl\n,2,3,Fox\n',
      'trailing separators': 'name,value,image_url\nCafé Owl,"2,175",a,\nFox,3,,\n',
      'last cell left out': CLEAN.replace('3,', '3'),
      JSON: '\ufeff[{"Name":"Café Owl","value":"2,175","imageUrl":"a"},{"name":"Fox","value":3,"image_url":null,"__proto__":{}}]',
    }),
  )('%s', (_name, text) => {
    expect(cellsOf(text)).toEqual([
      { name: 'Café Owl', value: '2,175', image_url: 'a' },
      { name: 'Fox', value: '3', image_url: '' },
    ]);
  });

  test('rows are numbered as a spreadsheet shows them', () => {
    const { rows } = readTable('Title\n\nname,value\n"Two\nlines",1\n\nFox,3', SHAPE);
    expect(rows.map(({ line, cells }) => [line, cells.name])).toEqual([
      [4, 'Two lines'],
      [6, 'Fox'],
    ]);
  });

  test('line breaks and JSON arrays separate the entries of a list', () => {
    const shape = { required: ['tags'], lists: ['tags'] };
    expect(cellsOf('tags\n"a\nb"', shape)).toEqual([{ tags: 'a,b' }]);
    expect(cellsOf('[{"tags":["a","b"]}]', shape)).toEqual([{ tags: 'a,b' }]);
  });

  test('any cells survive being saved with any separator', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'ab ,;|"\t\n') });
    const rows = fc.array(
      fc.tuple(
        cell.map((text) => `${text}x`),
        cell,
      ),
      { minLength: 1 },
    );
    const property = fc.property(rows, fc.constantFrom(',', ';', '\t', '|'), (data, delimiter) => {
      const text = Papa.unparse({ fields: ['name', 'value'], data }, { delimiter });
      const read = cellsOf(text).map(({ name, value }) => [name, value]);
      expect(read).toEqual(data.map((row) => row.map(cleanText)));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  ['The file is empty', ' \n'],
  ['has no rows', 'name,value\n,\n'],
  ['has no rows', '[]'],
  ['no "value" column', 'name,price\nFox,3'],
  ['No row has a "value" field', '[{"name":"Fox","price":3}]'],
  ['two columns are named "value"', 'name,value,Value\nFox,3,4'],
  ['Row 2 has 3 cells', 'name,value\nOwl,2,175\n'],
  ['Row 3 has 4 cells', 'name,value,image_url\nFox,3,\nOwl,2,175,\n'],
  ['Row 2 ends before its "value" cell', 'name,value\nPets\nFox,3\n'],
  ['Row 3: a quotation mark', 'name,value\nFox,3\nOwl,"2,1'],
  ['Row 3 stops after 2 of 3 cells', 'name,value,image_url\nFox,3,a\nOwl,21'],
  ['cut off or malformed', '[{"name":"Fox","val'],
  ['code fence', '```csv\nname,value\nFox,3\n```'],
  ['must be an array', '{}'],
  ['Row 1 is not an object', '[null]'],
  ['Row 1: the value must be text or a number', '[{"name":"Fox","value":[1,200]}]'],
  ['a web page', '<!DOCTYPE html><p>name,value</p>'],
  ['Row 2: the name is over 2000', `name,value\n${'x'.repeat(2001)},1`],
  ['Row 2 is over 50000', `name,value\n${','.repeat(60_000)}`],
  ['Row 2 has over 256 cells', `name,value\n${','.repeat(300)}`],
  ['Row 2: a quotation mark', `name,value\na," ""${`${'""'.repeat(20_000)}\n`.repeat(400)}`],
  ['over the limit of 500000 rows', `name,value\n${'a,1\n'.repeat(500_001)}`],
])('refuses with "%s"', (message, text) => {
  expect(() => readTable(text, SHAPE)).toThrow(TableError);
  expect(() => readTable(text, SHAPE)).toThrow(message);
});

test('a caller can set a lower limit on rows', () => {
  expect(() => readTable(CLEAN, { ...SHAPE, maxRows: 1 })).toThrow('limit of 1 rows');
});

test('spaces inside a quoted cell stay, and the first misplaced mark is the one reported', () => {
  const read = (rows) => readTable(`name,value\n${rows}`, { required: ['name', 'value'] }).rows;
  expect(read('"Owl, ""Big""" , "1,5"\n5" Hat,2\n').map(({ cells }) => cells)).toEqual([
    { name: 'Owl, "Big"', value: '1,5' },
    { name: '5" Hat', value: '2' },
  ]);
  expect(() => read(`Owl,1\n${`${'"a'.repeat(10_000)}\n`.repeat(1000)}`)).toThrow(
    'Row 3: a quotation mark',
  );
});
