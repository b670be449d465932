import { describe, expect, test } from 'vitest';
import { adoptMe } from '../../src/games/adopt-me';
import { Problem } from '../../src/lib/problem';
import { generalReader } from '../../src/upstream/readers/general';

const read = (text, formAxes = []) => generalReader('values').read(text, { formAxes });
const column = (name, cells) =>
  [`name,value,${name}`, ...cells.map((cell) => `Fox,1,"${cell}"`)].join('\n');

test('reads every column', () => {
  const { rows, warnings } = read(
    'id,name,form,value,aliases,category,rarity,demand,image_url,measured_at\n' +
      '7,Fox,NFR,1.5k,"foxy; red|vix, red",Pets,Rare,High,https://pictures.example/f.png,2027-01-02\n' +
      '8,Owl,,0,,,,,javascript:alert(1),\n,Total,,1500,,,,,,\n',
    adoptMe.formAxes,
  );
  expect(rows).toEqual([
    {
      externalId: '7',
      name: 'Fox',
      form: 'neon-flyride',
      value: 1500,
      aliases: ['foxy', 'red', 'vix'],
      category: 'Pets',
      rarity: 'Rare',
      demand: 'High',
      imageUrl: 'https://pictures.example/f.png',
      measuredAt: Date.UTC(2027, 0, 2),
      line: 2,
    },
    { externalId: '8', name: 'Owl', form: '', value: 0, line: 3 },
  ]);
  expect(warnings.join(' ')).toMatch(/row 4, which is a total.*images.*row 3/);
});

test('a decoration does not become an item', () => {
  const { rows, warnings } = read('name,value\n🔥🔥,5\n---,---\n狐,1');
  expect(rows.map((row) => row.name)).toEqual(['狐']);
  expect(warnings).toEqual([expect.stringContaining('row 2'), expect.stringContaining('row 3')]);
});

test.each([
  ['Row 3: "lots" is not a price', 'name,value\nFox,1\nOwl,lots'],
  ['Row 2: the name is empty', 'name,value\n,1'],
  ['Row 2: the name is the spreadsheet error #REF!', 'name,value\n#REF!,1'],
  ['is over 120 characters', `name,value\n${'x'.repeat(121)},1`],
  [
    'Row 42: "f40" is past the limit of 40 forms',
    column(
      'form',
      Array.from({ length: 41 }, (_, at) => `f${at}`),
    ),
  ],
])('refuses with "%s"', (message, text) => {
  expect(() => read(text)).toThrow(Problem);
  expect(() => read(text)).toThrow(message);
});

describe('forms', () => {
  test.each([
    ['', ['', '-', 'Normal', 'no pot', 'NP', 'Regular No Potion']],
    [
      'neon-flyride',
      ['nfr', 'N FR', 'Neon Fly Ride', 'ride fly, neon', 'neon-flyride', 'Neon fly & ride'],
    ],
    ['mega', ['m', 'Mega Neon', 'mega no pot', 'mnp']],
    ['mega-ride', ['MR', 'mega neon ride']],
  ])('"%s" has many spellings', (form, spellings) => {
    const reading = read(column('form', spellings), adoptMe.formAxes);
    expect(reading.rows.map((row) => row.form)).toEqual(spellings.map(() => form));
    expect(reading.formAxes).toBeUndefined();
  });

  test('unknown ones become options, which the next sheet finds again', () => {
    const sheet = column('form', [
      'golden',
      'GOLDEN',
      'Golden Shiny',
      'shiny golden',
      '金',
      '銀',
      'normal',
    ]);
    const first = read(sheet);
    expect(first.rows.map((row) => row.form)).toEqual([
      'golden',
      'golden',
      'goldenshiny',
      'goldenshiny',
      'form',
      'form2',
      '',
    ]);
    expect(first.warnings).toEqual(['New forms: Golden, Golden Shiny, 金, 銀.']);
    expect(read(sheet, first.formAxes)).toEqual({ rows: first.rows, warnings: [] });
  });
});

describe('dates', () => {
  const dates = (...cells) => read(column('measured_at', cells)).rows.map((row) => row.measuredAt);

  test.each([
    '2027-01-02',
    '2027/1/2',
    '02.01.2027',
    '2 Jan 2027',
    '2-Jan-2027',
    'January 2nd, 2027',
    '1798848000',
  ])('%s is a UTC day', (text) => expect(dates(text)).toEqual([Date.UTC(2027, 0, 2)]));

  test.each([
    '2027-01-02T16:30Z',
    '2027-01-02 16:30:00',
    '2027-01-02T18:30:00.000123+02:00',
    '2027-01-02 11:30:00-05',
    'Jan 2, 2027, 4:30 PM',
  ])('%s keeps its time', (text) => expect(dates(text)).toEqual([Date.UTC(2027, 0, 2, 16, 30)]));

  test('other rows settle whether the day or the month is first', () => {
    expect(dates('02/01/2027', '25/12/2026')[0]).toBe(Date.UTC(2027, 0, 2));
    expect(dates('02/01/2027', '12/25/2026')[0]).toBe(Date.UTC(2027, 1, 1));
    expect(dates('1/1/2027')).toEqual([Date.UTC(2027, 0, 1)]);
  });

  test.each([
    ['day or its month first', ['02/01/2027']],
    ['day or its month first', ['25/12/2026', '12/26/2026']],
    ['serial number', ['46389']],
    ['is not a date', ['2027-02-30']],
    ['is not a date', ['2027-01-02 25:00']],
    ['is not a date', ['1/2/27']],
  ])('"%s" refuses %j', (message, cells) => expect(() => dates(...cells)).toThrow(message));
});

test('codes keep their spelling, and rewards become readable', () => {
  const { read: codes } = generalReader('codes');
  expect(
    codes(
      'Code,Reward,Status,First seen\n007,<b> &amp; &#8220;Spy&#8221;,,2027-01-02\nOld,,Expired,',
    ),
  ).toEqual([
    { code: '007', reward: '<b> & “Spy”', expired: false, firstSeenAt: Date.UTC(2027, 0, 2) },
    { code: 'Old', reward: '', expired: true },
  ]);
  expect(() => codes('code,reward,status\nA,b,maybe')).toThrow('Row 2: the status "maybe"');
});

test('stock needs only names', () => {
  const { read: stock } = generalReader('stock');
  expect(stock('name\nFox\nOwl')).toEqual([{ name: 'Fox' }, { name: 'Owl' }]);
  expect(stock('name;shop;price\nFox;Night;1,5k')).toEqual([
    { name: 'Fox', shop: 'Night', price: 1500 },
  ]);
});
