// A program: gives every reader texts built to swell or to stall it, and prints each as it goes.
import { MAX_LIST_BYTES } from '../../src/lib/text';
import { failureOf, LISTS } from './bad-lists';

const filled = (part, share = 1) =>
  part.repeat((share * (MAX_LIST_BYTES - 10_000)) / Buffer.byteLength(part));
/** The share of the limit that an HTML page may fill. */
const PAGE = 0.18;
const wiki = (html) => JSON.stringify({ parse: { text: { '*': `<table id="tpt-1">${html}` } } });
const inPage = (data) => `<script>self.__next_f.push(${JSON.stringify([1, data])})</script>`;
const block = (inside) => `<div class=stackable>${inside}`;

const FOR_ALL = {
  'empty objects': () => `[${filled('{},')}{}]`,
  zeros: () => `[${filled('0,')}0]`,
  nesting: () => filled('[', 0.5) + filled(']', 0.5),
  'many bad records': () => `[${'{},'.repeat(190_000)}{}]`,
  'many bad shelves': () => `{"data":[{"normalStock":[${'{},'.repeat(190_000)}{}]}]}`,
  'blank lines': () => filled('\n'),
  spaces: () => `[${filled(' ')}x`,
};
const BY_READER = {
  elvebredd: {
    chunks: () => filled('self.__next_f.push([])'),
    menus: () => inPage(filled('"pets":[0]', 0.8)),
  },
  gamersberg: {
    events: () => `${filled('data:{}\n\n')}data: [END]`,
    'one event': () => `${filled('data:0\n')}data: [END]`,
    'long events': () => `${filled(`data:[${'{},'.repeat(1000)}0]\n\n`)}data: [END]`,
    tags: () =>
      `${filled(`data:{"id":1,"name":"a","tags":[${'0,'.repeat(190_000)}0]}\n\n`)}data: [END]`,
  },
  mm2values: {
    tags: () => filled('<b>', PAGE),
    blocks: () => block('</div>').repeat(14_000),
    'unclosed blocks': () => block('').repeat(29_000),
    'nested blocks': () => block('<b>a</b>').repeat(900) + filled('a', PAGE),
    'nested blocks of tags': () => block('').repeat(900) + '<br>'.repeat(28_000),
    attributes: () => block(`<b ${Array.from({ length: 4e5 }, (_, at) => `a${at}`).join(' ')}>`),
    button: () => block(`<input onclick="stackValue(${filled(',1);', PAGE)}x">`),
    values: () => block(filled('Value:', PAGE)),
    entities: () => block(filled('&lt;', PAGE)),
  },
  'fandom-codes': {
    'nested rows': () => wiki('<tr><td><code>a</code><td><table>'.repeat(500) + filled('a', PAGE)),
    deep: () => wiki(`<tr>${'<code>'.repeat(29_000)}`),
    cells: () => wiki(`<tr><td><code>a</code>${'<td>'.repeat(29_000)}`),
  },
  bloxvalues: {
    accents: () => JSON.stringify([{ name: `a${filled('\u0301\u0316')}` }]),
    rarity: () => JSON.stringify([{ name: 'a', rarity: `a${filled('\u0301\u0316')}` }]),
    price: () => JSON.stringify([{ name: 'a', value_reg: filled('ﷺ') }]),
  },
  amvgg: {
    date: () =>
      JSON.stringify([{ id: 1, name: 'a', value: 1, lastUpdatedAt: filled(' 1:11:11.1') }]),
  },
  biggames: {
    trait: () =>
      `{"status":"ok","data":[{"category":"Pet","configData":{"id":"a","${filled('\u0301\u0316')}":1}}]}`,
  },
  'values-sheet': {
    rows: () => `name,value\n${filled('a,1\n')}`,
    cells: () => `name,value\n${filled(`a,1,2${','.repeat(250)}\n`)}`,
    quotes: () => `name,value\n${filled(`${', "'.repeat(10_000)}\n`)}`,
    'spaced quotes': () => `name,value\n "\n${filled(`,${' '.repeat(40_000)}\n`)}`,
    comment: () => `//${filled('\n')}x`,
    key: () => `[{"${filled('\u0301\u0316')}":1}]`,
    forms: () => `name,value,form\na,1,${'none '.repeat(11)}x\n`,
  },
};

for (const list of LISTS) {
  for (const [name, build] of Object.entries({ ...FOR_ALL, ...BY_READER[list.id] })) {
    console.log(`${list.id}: ${name}`);
    const failure = failureOf(list, build());
    if (failure) console.error(failure);
  }
}
