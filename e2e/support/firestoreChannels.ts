import type { Page } from '@playwright/test';

/**
 * Records the page's Firestore streams, and returns a function that unloads the page and terminates them.
 * The emulator keeps the stream of a closed page open, and stalls once it holds a few hundred.
 */
export function trackFirestoreChannels(page: Page) {
  const terminateUrls = new Set<string>();
  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!sessionId || !pathname.endsWith('/channel')) return;
    const database = searchParams.get('database') ?? '';
    const query = new URLSearchParams({ VER: '8', database, SID: sessionId, RID: '0', TYPE: 'terminate' });
    terminateUrls.add(`${origin}${pathname}?${query}`);
  });

  return async function terminateChannels() {
    await page.goto('about:blank');
    await Promise.all([...terminateUrls].map((url) => fetch(url)));
  };
}
