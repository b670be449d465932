import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Left alone, TanStack Query takes a phone to be online and in front for ever. */
export function followConnectivity(): () => void {
  const setOnline = (state: NetworkState) => onlineManager.setOnline(state.isConnected !== false);
  getNetworkStateAsync().then(setOnline, () => undefined);
  const subscriptions = [
    addNetworkStateListener(setOnline),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
