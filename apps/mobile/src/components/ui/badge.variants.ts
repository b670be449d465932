import { cva, type VariantProps } from 'class-variance-authority';

export const badgeVariants = cva(
  'max-w-full flex-row items-center gap-1 self-start overflow-hidden rounded-control border px-1.5 py-0.5',
  {
    variants: {
      tone: {
        ink: 'border-faded',
        muted: 'border-line',
        gain: 'border-gain/40',
        loss: 'border-loss/40',
      },
    },
  },
);

export type BadgeTone = NonNullable<VariantProps<typeof badgeVariants>['tone']>;
