import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { NOW } from '../../test/catalogue';
import { AWKWARD_NAMES, catalogue, edit, inventoryOf, quantitiesOf } from '../../test/inventory';
import { writeInventoryCsv } from './csv-export';
import { importEdits, readInventoryCsv } from './csv-import';

const findCatalogue = (gameId) => (gameId === 'pets' ? catalogue : undefined);
const read = (text, kind = 'owned') =>
  readInventoryCsv(text, { catalogue, kind, findCatalogue, now: NOW });
const imported = (text, into = []) => quantitiesOf(edit(into, importEdits(read(text))).inventory);

describe('an export', () => {
  const awkward = Object.fromEntries(AWKWARD_NAMES.map((_, at) => [`owned:pets_${at + 7}`, 1]));

  test('comes back whole, with other games and ids that no catalogue knows', () => {
    const all = {
      ...awkward,
      'owned:pets_2_golden': 9999,
      'wanted:pets_2_golden': 2,
      'owned:pets_3': 1,
      'owned:pets_5': 4,
      'owned:pets_404': 5,
      'wanted:other-game_8_shiny': 6,
    };
    expect(imported(writeInventoryCsv(inventoryOf(all), findCatalogue))).toEqual(all);
  });

  test('keeps names as text in a spreadsheet, and leaves deleted rows out', () => {
    const [deleted] = inventoryOf({ 'owned:pets_1': 1 });
    const csv = writeInventoryCsv(
      [...inventoryOf(awkward), { ...deleted, deleted: true }],
      findCatalogue,
    );
    const names = Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map(
      (row) => row.name,
    );
    expect(names).toEqual(["'=SUM(A1)", "'+1 Storage", "'@Home", "'3-4", 'Café "Olé", Jr.']);
  });
});

describe('an import', () => {
  test.each([
    'name,quantity\nGolden Dragon,1200\nGiant Panda,1\n',
    'id,name,quantity\npet_1,Golden Dragon,1200\n2,Giant Panda,1\n',
    '\ufeffMy pets\r\n\r\nNAME;Form;Qty\r\ndragon;golden;1200\r\n;;\r\nBIGBOI;;\r\n',
    'Amount\tName\nx1200\tg dragon\n1.0\t giant  panda \n',
    'name,count,game\nGolden Dragon,"1,000",Pets\nbigboi,1,\nDragon Golden,200,pets\n',
  ])('reads a sheet as people save it: %j', (text) => {
    expect(imported(text)).toEqual({ 'owned:pets_2_golden': 1200, 'owned:pets_6': 1 });
  });

  test('sets quantities, so that a second import doubles nothing', () => {
    const held = inventoryOf({ 'owned:pets_90': 2, 'owned:pets_6': 1 });
    expect(imported('name,quantity\nFox,3\n', held)).toEqual({
      'owned:pets_1': 3,
      'owned:pets_6': 1,
    });
  });

  test('goes to the list on show unless a row names its own', () => {
    expect(read('name,list\nFox,\nLion,Have\n', 'wanted').map((row) => row.kind)).toEqual([
      'wanted',
      'owned',
    ]);
  });

  test('takes a bare name as the plain form, even where only another has a price', () => {
    expect(imported('name\nLion\nGolden Lion\n')).toEqual({
      'owned:pets_3': 1,
      'owned:pets_3_golden': 1,
    });
  });

  test.each([
    ['Candy,,', ['pets_4', 'pets_5']],
    ['Dragn,neon,', ['pets_2_neon']],
    ['Golden Dragon,neon,', ['pets_2_golden', 'pets_2_neon']],
    ['Giant Panda,,pets_1', ['pets_6', 'pets_1']],
  ])('asks rather than guesses: %s', (line, itemIds) => {
    const rows = read(`name,form,id\n${line}\n`);
    expect(rows[0].items.map((item) => item.id)).toEqual(itemIds);
    expect(importEdits(rows)).toEqual([]);
  });

  test.each([
    ['Fox,0', '"0" is not a quantity from 1 to 9999.'],
    ['Fox,10000', '"10000" is not a quantity from 1 to 9999.'],
    ['Fox,1.5', '"1.5" is not a quantity from 1 to 9999.'],
    ['Fox,lots', '"lots" is not a quantity from 1 to 9999.'],
    ['Fox,1,constructor', '"constructor" is not "owned" or "wanted".'],
    ['Fox,1,,golden', 'It has no form "golden".'],
    ['Fox,1,,sparkly', '"sparkly" is not a form.'],
    ['Fox,1,,,Sword Isles', 'Switch to "Sword Isles" to import it.'],
    ['Zeppelin,1', 'Pets has no item of this name.'],
    [',4', 'It has no name.'],
  ])('says why a row is left out: %s', (line, reason) => {
    expect(read(`name,quantity,list,form,game\n${line}\n`)).toMatchObject([
      { line: 2, status: 'skipped', reason },
    ]);
  });

  test.each([
    ['', 'The file is empty.'],
    ['pet,quantity\nFox,1\n', 'There is no "name" column.'],
    [`name\n${'Fox\n'.repeat(20_001)}`, 'over the limit of 20000 rows'],
    [`name\n${'Zeppelin\n'.repeat(301)}`, 'Is this file for another game?'],
  ])('refuses an unusable file, naming the cause (%#)', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });
});
