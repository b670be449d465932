import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { badgeVariants, type BadgeTone } from './badge.variants';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { Wash } from './wash';

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: Glyph;
  className?: string;
}

export function Badge({ label, tone = 'muted', icon, className }: BadgeProps) {
  return (
    <View className={cn(badgeVariants({ tone }), className)}>
      <Wash tone={tone} />
      {icon && <Icon icon={icon} size={12} tone={tone} weight="bold" />}
      <Text variant="caption" bold tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
