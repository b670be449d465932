export const PET_SIMULATOR_NICKNAMES = {
  'Boss Chest Mimic': ['boss mimic'],
  'Chest Mimic': ['mimic'],
  'Crystal Key': ['ckey'],
  'Diamond Chest Mimic': ['diamond mimic'],
  'Huge Happy Computer': ['hhc'],
  'Huge Happy Rock': ['hhr'],
  'Huge Hell Rock': ['hell rock'],
  'Huge Hunter': ['hh'],
  'Huge Prison Cat': ['hpc'],
};
