import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { cn } from '@/lib/cn';
import { Input, type InputProps } from './input';
import { Text } from './text';

interface TextFieldProps extends InputProps {
  label: string;
  error?: string | null;
}

export function TextField({ label, error, className, ...props }: TextFieldProps) {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <Text variant="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cn(
          'rounded-control border bg-page p-3',
          error ? 'border-loss' : 'border-line focus:border-ink',
          props.multiline && 'min-h-24',
          className,
        )}
        {...props}
      />
      {error ? (
        <Text variant="small" tone="loss" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
