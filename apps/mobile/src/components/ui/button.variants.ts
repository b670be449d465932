import { cva, type VariantProps } from 'class-variance-authority';
import type { Tone } from './text.variants';

export const buttonVariants = cva('flex-row items-center justify-center rounded-control', {
  variants: {
    variant: {
      primary: 'bg-action',
      tonal: 'bg-pressed',
      outline: 'border border-line',
      ghost: '',
      danger: 'border border-loss',
    },
    size: {
      regular: 'min-h-12 gap-2 px-4 py-2',
      compact: 'min-w-11 gap-1.5 px-3 py-1',
      icon: 'size-11',
    },
  },
});

export type ButtonVariant = NonNullable<VariantProps<typeof buttonVariants>['variant']>;

export const BUTTON_TONES: Record<ButtonVariant, Tone> = {
  primary: 'on-action',
  tonal: 'ink',
  outline: 'ink',
  ghost: 'ink',
  danger: 'loss',
};
