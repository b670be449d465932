import { useWindowDimensions } from 'react-native';
import { useTextScale } from './use-text-scale';
import { useWide } from './use-wide';

const RAIL_WIDTH = 208;
const WIDEST_CONTENT = 1200;

/** How many cards of at least this width, at the user's text size, fit across a tab. */
export function useColumns(cardWidth: number): number {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const room = Math.min(width - (useWide() ? RAIL_WIDTH : 0), WIDEST_CONTENT);
  return Math.max(1, Math.floor(room / (cardWidth * Math.max(1, textScale))));
}
