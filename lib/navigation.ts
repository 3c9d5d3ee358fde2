import { router, type Href } from 'expo-router';

const TAB_URL_PATTERN = /^\/(listings|clients|chats|me)?(\?|$)/;

/** Goes back, or Home when a deep link opened the screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Accepts only a path inside the app, so that a link or a push cannot send the agent to a website. */
export function toAppHref(url: unknown): Href {
  return typeof url === 'string' && /^\/(?![/\\])/.test(url) ? (url as Href) : '/';
}

/** Opens the route of a notification. Navigating to a tab from above it would mount a second copy of the tabs. */
export function openAppUrl(url: string): void {
  const href = toAppHref(url);
  if (TAB_URL_PATTERN.test(String(href)) && router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
