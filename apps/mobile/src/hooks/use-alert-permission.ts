import { useSyncExternalStore } from 'react';
import { alertsOf } from '@/services/alerts/alerts';
import { useRuntime } from './use-runtime';

export function useAlertPermission() {
  const { permission } = alertsOf(useRuntime());
  return { state: useSyncExternalStore(permission.subscribe, permission.get), ask: permission.ask };
}
