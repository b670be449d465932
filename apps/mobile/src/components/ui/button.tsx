import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { cn } from '@/lib/cn';
import { BUTTON_TONES, buttonVariants, type ButtonVariant } from './button.variants';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  /** Shows a spinner and takes no more presses. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  busy,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const tone = BUTTON_TONES[variant];
  const palette = usePalette();
  return (
    <Touchable
      feedback={variant === 'primary' || variant === 'tonal' ? 'dim' : 'fill'}
      disabled={disabled || busy}
      aria-busy={busy}
      className={cn(buttonVariants({ variant, size }), className)}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !busy && (
        <Icon icon={icon} size={size === 'regular' ? 18 : 16} tone={tone} weight="bold" />
      )}
      <Text
        bold
        variant={size === 'regular' ? 'body' : 'small'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
