import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastCardProps {
  message: string;
  problem?: boolean;
  onUndo?: () => void;
}

export function ToastCard({ message, problem, onUndo }: ToastCardProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-card border border-faded bg-raised pr-1 pl-3 native:mx-13">
      <Icon
        icon={problem ? WarningIcon : CheckIcon}
        size={16}
        tone={problem ? 'loss' : 'ink'}
        weight="bold"
      />
      <Text variant="small" className="flex-1 py-2">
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
