import { View } from 'react-native';
import { Button } from './button';
import { Note } from './note';
import { Sheet } from './sheet';
import type { SheetProps } from './sheet.types';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'open' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  /** The sheet stays open until its owner closes it, so that it can show `busy` and `error`. */
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  error,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      {error ? <Note problem text={error} /> : null}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="ghost" onPress={sheet.onClose} />
      </View>
    </Sheet>
  );
}
