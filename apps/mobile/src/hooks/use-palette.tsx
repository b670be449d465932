import { createContext, use, useMemo, type ReactNode } from 'react';
import { useCSSVariable } from 'uniwind';

const TOKENS = [
  'page',
  'raised',
  'pressed',
  'line',
  'ink',
  'muted',
  'faded',
  'action',
  'on-action',
  'gain',
  'loss',
] as const;
const VARIABLES = TOKENS.map((token) => `--color-${token}`);

export type ColorToken = (typeof TOKENS)[number];
type Palette = Record<ColorToken, string>;

const PaletteContext = createContext<Palette | null>(null);

/** Reads the theme's colours once for the whole app: in a browser each read costs a restyle. */
export function PaletteProvider({ children }: { children: ReactNode }) {
  const colors = useCSSVariable(VARIABLES);
  const palette = useMemo(
    () => Object.fromEntries(TOKENS.map((token, at) => [token, colors[at]])) as Palette,
    [colors],
  );
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

/** The colours of global.css, for props that take no class name. */
export function usePalette(): Palette {
  const palette = use(PaletteContext);
  if (!palette) throw new Error('usePalette needs a PaletteProvider above it');
  return palette;
}
