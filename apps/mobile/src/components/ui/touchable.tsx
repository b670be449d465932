import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { cn } from '@/lib/cn';
import { tick } from '@/lib/haptics';
import { onKeys } from '@/lib/keys';

const FEEDBACK = {
  // Faded text would lose its contrast on the tint, so it brightens with it.
  fill: 'active:bg-pressed web:-outline-offset-2 web:hover:bg-pressed web:hover:[--color-faded:var(--color-muted)]',
  dim: 'active:opacity-70 web:outline-offset-2 web:hover:opacity-85',
};

/** The keys that press these roles, which a browser leaves to the page. */
const ROLE_KEYS: Record<string, string> = {
  switch: ' ',
  checkbox: ' ',
  radio: ' ',
  tab: ' ',
  link: 'Enter',
};

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  ref?: Ref<View>;
  onPress?: () => void;
  /** `fill` tints the ground; `dim` suits a control that has a fill of its own. */
  feedback?: keyof typeof FEEDBACK;
}

/** The base of all that can be tapped: pressed, hover and focus states, and a light haptic. */
export function Touchable({
  feedback = 'fill',
  role = 'button',
  className,
  onPress,
  ...props
}: TouchableProps) {
  const press = () => {
    tick();
    onPress?.();
  };
  const key = props.disabled ? undefined : ROLE_KEYS[role];
  return (
    <Pressable
      role={role}
      onPress={press}
      className={cn(
        'min-h-11 web:outline-ink web:select-none web:focus-visible:outline-2',
        props.disabled ? 'opacity-40' : FEEDBACK[feedback],
        className,
      )}
      {...(key !== undefined && onKeys({ [key]: press }))}
      {...props}
    />
  );
}
