import type { ErrorBoundaryProps } from 'expo-router';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View role="main" className="flex-1 bg-page">
      <EmptyState
        icon={WarningIcon}
        title="Something went wrong"
        message="Evenhand could not draw this screen. Your items and settings are safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
