import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that leads to another screen. */
  chevron?: boolean;
  selected?: boolean;
}

/** A row that runs edge to edge, with the gutters inside it and a hairline beneath. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  chevron,
  selected,
  className,
  ...props
}: ListRowProps) {
  const frame = cn(
    'min-h-14 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 border-b border-line/60 px-4 py-2.5',
    selected && 'bg-raised',
    className,
  );
  const content = (
    <>
      {leading}
      <View className="min-w-[5.5rem] flex-1 gap-0.5">
        <Text bold>{title}</Text>
        {typeof detail === 'string' ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
      {chevron && <Icon icon={CaretRightIcon} size={16} tone="faded" />}
    </>
  );
  if (!props.onPress)
    return (
      <View testID={props.testID} className={frame}>
        {content}
      </View>
    );
  return (
    <Touchable className={frame} {...props}>
      {content}
    </Touchable>
  );
}
