import { router, type Href } from 'expo-router';

/** A reloaded page or a deep link has no screen behind it, so `fallback` stands in for one. */
export function goBack(fallback: Href = '/home'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
