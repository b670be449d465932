import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Heading } from './heading';

interface SectionLabelProps {
  children: ReactNode;
  trailing?: ReactNode;
  className?: string;
}

/** Heads a group of rows. Like them, it holds its own gutters. */
export function SectionLabel({ children, trailing, className }: SectionLabelProps) {
  return (
    <View className={cn('flex-row items-center gap-3 px-4 pt-6 pb-2', className)}>
      <Heading variant="label" tone="muted" className="shrink">
        {children}
      </Heading>
      <View className="h-px flex-1 bg-line/60" />
      {trailing}
    </View>
  );
}
