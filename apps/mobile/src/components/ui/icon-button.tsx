import type { IconWeight } from 'phosphor-react-native';
import { cn } from '@/lib/cn';
import { BUTTON_TONES, buttonVariants, type ButtonVariant } from './button.variants';
import { Icon, type Glyph } from './icon';
import type { Tone } from './text.variants';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** Spoken, never shown. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  weight?: IconWeight;
}

export function IconButton({
  icon,
  label,
  variant = 'ghost',
  tone = BUTTON_TONES[variant],
  weight,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      feedback={variant === 'primary' ? 'dim' : 'fill'}
      className={cn(buttonVariants({ variant, size: 'icon' }), className)}
      {...props}
    >
      <Icon icon={icon} tone={tone} weight={weight} />
    </Touchable>
  );
}
