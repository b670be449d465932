const LEVELS = ['', 'neon', 'mega'];
const POTIONS = ['', 'ride', 'fly', 'flyride'];

/** An Adopt Me pet's 12 forms: regular, neon, then mega, each with no potion, ride, fly and both. */
export const PET_FORMS = LEVELS.flatMap((level) =>
  POTIONS.map((potion) => [level, potion].filter(Boolean).join('-')),
);
