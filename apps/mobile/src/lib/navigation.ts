import { router } from 'expo-router';

/** Goes back, or home from a screen that a link opened directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
