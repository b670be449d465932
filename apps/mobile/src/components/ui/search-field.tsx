import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

interface SearchFieldProps extends InputProps {
  /** Spoken, and shown while the field is empty unless there is a `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, className, ...props }: SearchFieldProps) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-2 rounded-control border border-line bg-raised pl-3 web:focus-within:border-ink',
        className,
      )}
    >
      <Icon icon={MagnifyingGlassIcon} size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={XIcon}
          label="Clear search"
          tone="muted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
