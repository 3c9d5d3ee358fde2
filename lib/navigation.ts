import { router, type Href } from 'expo-router';

/** Goes back, or Home when a deep link opened the screen with nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Accepts only a path inside the app, so that a link or a push cannot send the agent to a website. */
export function toAppHref(url: unknown): Href {
  return typeof url === 'string' && /^\/(?![/\\])/.test(url) ? (url as Href) : '/';
}
