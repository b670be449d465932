import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the user has set text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;
