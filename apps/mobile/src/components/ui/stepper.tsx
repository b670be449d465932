import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { IconButton } from './icon-button';
import { Input } from './input';

interface StepperProps {
  /** Names the field; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  className?: string;
}

/** A whole number that can be stepped or typed. It only ever reports a number in range. */
export function Stepper({ label, value, min, max, onChange, className }: StepperProps) {
  const [typed, setTyped] = useState<string | null>(null);

  function type(text: string) {
    if (!/^\d*$/.test(text)) return;
    const number = Math.min(Number(text), max);
    setTyped(text && String(number));
    if (text && number >= min) onChange(number);
  }

  function step(by: number) {
    setTyped(null);
    onChange(value + by);
  }

  return (
    <View
      className={cn(
        'flex-row items-center self-start rounded-control border border-line',
        className,
      )}
    >
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => step(-1)}
      />
      <Input
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        value={typed ?? String(value)}
        onChangeText={type}
        onBlur={() => setTyped(null)}
        className={cn(
          'grow p-0 text-center font-mono-strong focus:bg-pressed',
          max > 99 ? 'w-[4rem]' : 'w-[2.75rem]',
        )}
      />
      <IconButton
        icon={PlusIcon}
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => step(1)}
      />
    </View>
  );
}
