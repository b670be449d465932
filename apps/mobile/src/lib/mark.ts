/** Evenhand's mark, in a 24-unit square: two unlike things, level on a beam. */
export const MARK = {
  size: 24,
  balance: 'M1 12.2h22v2H1zM12 14l4.6 7H7.4zM2.4 3.8h7.2V11H2.4z',
  counterweight: 'M17.8 3.2a3.9 3.9 0 1 0 0 7.8a3.9 3.9 0 1 0 0-7.8z',
};
