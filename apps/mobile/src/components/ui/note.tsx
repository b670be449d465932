import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { cn } from '@/lib/cn';
import { Icon, type Glyph } from './icon';
import { Text } from './text';

interface NoteProps {
  text: string;
  icon?: Glyph;
  /** Something went wrong: it is coloured, and spoken at once. */
  problem?: boolean;
  className?: string;
}

/** A line of small print with an icon. */
export function Note({
  text,
  problem,
  icon = problem ? WarningIcon : InfoIcon,
  className,
}: NoteProps) {
  useAnnouncement(problem ? text : null);
  const tone = problem ? 'loss' : 'muted';
  return (
    <View className={cn('flex-row gap-2', className)}>
      <View className="pt-0.5">
        <Icon icon={icon} size={16} tone={tone} />
      </View>
      <Text variant="small" tone={tone} role={problem ? 'alert' : undefined} className="shrink">
        {text}
      </Text>
    </View>
  );
}
