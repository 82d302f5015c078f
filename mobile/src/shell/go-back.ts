import { router } from 'expo-router';

/** Leaves this screen. One that a link opened may have nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/start');
}
