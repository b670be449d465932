import { foldWords } from '@evenhand/contracts';

/** "FD" for Frost Dragon, "Ow" for Owl. */
export function monogram(name: string): string {
  const [first = '', second] = foldWords(name).split(' ');
  const initial = first.charAt(0).toUpperCase() || '?';
  return initial + (second ? second.charAt(0).toUpperCase() : first.charAt(1));
}
