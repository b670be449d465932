/** The game's own ids say a fruit's name twice: "T-Rex-T-Rex" is T-Rex. */
export const undoubled = (name: string): string => name.replace(/^(.+)-\1$/, '$1');
