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

/** What is being typed. `sent` are the numbers reported on the way, which may come back late. */
interface Draft {
  text: string;
  sent: number[];
  over: number;
}

/** A whole number that can be stepped or typed. It only ever reports a number in range. */
export function Stepper({ label, value, min, max, onChange, className }: StepperProps) {
  const [draft, setDraft] = useState<Draft | null>(null);
  // On a phone the field keeps focus while a tap elsewhere changes the number.
  if (draft && draft.over !== value) {
    setDraft(draft.sent.includes(value) ? { ...draft, over: value } : null);
  }

  function type(text: string) {
    if (!/^\d*$/.test(text)) return;
    const number = Math.min(Number(text), max);
    setDraft({ text: text && String(number), sent: [...(draft?.sent ?? []), number], over: value });
    if (text && number >= min) onChange(number);
  }

  function step(by: number) {
    setDraft(null);
    onChange(value + by);
  }

  return (
    <View
      className={cn(
        'flex-row items-center justify-between self-start rounded-control border border-line',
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
        value={draft?.text ?? String(value)}
        onChangeText={type}
        onBlur={() => setDraft(null)}
        className={cn(
          // A phone's layout would stretch the stepper across its row around a field that grew.
          'shrink p-0 text-center font-mono-strong focus:bg-pressed',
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
