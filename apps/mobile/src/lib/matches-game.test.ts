import { matchesGame } from './matches-game';

test.each([
  ['Murder Mystery 2', 'MM2', true],
  ['Pet Simulator 99', 'ps99', true],
  ['Adopt Me!', 'adoptme', true],
  ['Blox Fruits', ' fruit', true],
  ['Blox Fruits', '', true],
  ['Blox Fruits', 'mm2', false],
])('%s and "%s": %s', (name, query, matches) => {
  expect(matchesGame(name, query)).toBe(matches);
});
