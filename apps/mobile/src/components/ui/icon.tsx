import type { Icon as Glyph, IconWeight } from 'phosphor-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from './text.variants';

export type { Glyph };

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  weight?: IconWeight;
}

/** Icons are never spoken: the words beside one, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  icon: Drawing,
  size = 20,
  tone = 'ink',
  weight = 'regular',
}: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[tone]} weight={weight} />
    </View>
  );
});
