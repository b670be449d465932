import { cva, type VariantProps } from 'class-variance-authority';

export const textVariants = cva('', {
  variants: {
    variant: {
      reading: 'font-mono-strong text-4xl tracking-tighter tabular-nums',
      title: 'font-strong text-2xl tracking-tight',
      heading: 'font-strong text-lg leading-snug',
      body: 'font-sans text-base leading-snug',
      small: 'font-sans text-sm',
      caption: 'font-sans text-xs',
      label: 'font-mono text-xs tracking-wider uppercase',
    },
    tone: {
      ink: 'text-ink',
      muted: 'text-muted',
      faded: 'text-faded',
      gain: 'text-gain',
      loss: 'text-loss',
      'on-action': 'text-on-action',
    },
    bold: { true: 'font-strong' },
    mono: { true: 'font-mono tabular-nums' },
  },
  compoundVariants: [
    { mono: true, bold: true, className: 'font-mono-strong' },
    { variant: ['label', 'reading'], bold: true, className: 'font-mono-strong' },
  ],
  defaultVariants: { variant: 'body', tone: 'ink' },
});

export type TextVariants = VariantProps<typeof textVariants>;
export type Tone = NonNullable<TextVariants['tone']>;
