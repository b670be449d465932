import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { goBack } from '@/lib/navigation';
import { FormScrollView } from './form-scroll-view';
import { ScreenFrame } from './screen-frame';

const FOOT = 24;

interface StackScreenProps {
  title: string;
  /** Turn off where there is nothing to go back to. */
  header?: boolean;
  children?: ReactNode;
}

/** A screen above the tabs, with a way back. Its content has no gutters. */
export function StackScreen({ title, header = true, children }: StackScreenProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame title={title} className="max-w-column">
      {header && (
        <View className="min-h-14 flex-row items-center gap-1 pr-4 pl-1 lg:min-h-20">
          <IconButton icon={ArrowLeftIcon} label="Back" onPress={goBack} />
          <Heading level={1} className="flex-1">
            {title}
          </Heading>
        </View>
      )}

      <FormScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + FOOT }}
      >
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}
