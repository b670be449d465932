import { useSegments } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { useShortcut } from '@/hooks/use-shortcut';
import { cn } from '@/lib/cn';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastCardProps {
  message: string;
  problem?: boolean;
  onUndo?: () => void;
}

/** Covers the header's title, and leaves its Settings or Back button free. */
export function ToastCard({ message, problem, onUndo }: ToastCardProps) {
  const onTab = useSegments()[0] === '(tabs)';
  // The toast would be gone before the Tab key reached it.
  useShortcut('undo', () => onUndo?.());
  return (
    <View
      className={cn(
        'min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2 rounded-card border border-faded bg-raised pr-1 pl-3 web:sm:mx-0',
        onTab ? 'mr-13 ml-4' : 'mr-4 ml-12',
      )}
    >
      <Icon
        icon={problem ? WarningIcon : CheckIcon}
        size={16}
        tone={problem ? 'loss' : 'ink'}
        weight="bold"
      />
      <Text variant="small" className="min-w-[6rem] flex-1 py-2">
        {message}
      </Text>
      {onUndo && (
        <Button
          label="Undo"
          variant="ghost"
          size="compact"
          className="rounded-lg"
          onPress={onUndo}
        />
      )}
    </View>
  );
}
