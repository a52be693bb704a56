import { router } from 'expo-router';

/** Opens the tab at `url`. Above a pushed screen, `router.navigate` would push the tabs again. */
export function navigateToTab(url) {
  if (router.canDismiss()) router.dismissTo(url);
  else router.navigate(url);
}
