import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 1024;

/** Whether there is room for the rail, and for a list beside its detail. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
