import { createContext, use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { cn } from '@/lib/cn';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A phone's sheet hands in its own input, through which it follows the keyboard. */
export const InputHost = createContext<{ Field: ComponentType<InputProps> }>({ Field: TextInput });

/** Bare editable text in the theme's type and colours. Fields draw the frame around it. */
export function Input({ className, ...props }: InputProps) {
  const { Field } = use(InputHost);
  const palette = usePalette();
  return (
    <Field
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.faded}
      cursorColor={palette.ink}
      className={cn('min-h-11 min-w-0 font-sans text-[1rem] text-ink web:outline-none', className)}
      {...props}
    />
  );
}
