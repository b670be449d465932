import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/lib/cn';
import { textVariants, type TextVariants } from './text.variants';

export type TextProps = NativeTextProps & TextVariants;

export const Text = memo(function Text({
  variant,
  tone,
  bold,
  mono,
  className,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant, tone, bold, mono }), className)}
      {...props}
    />
  );
});
